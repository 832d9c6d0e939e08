import { Role, WorkOrderStatus } from '@shiftwrench/functions/shared/constants';
import { TEST_PASSWORD } from '../testLogins.js';
import { buildMeterReadings, buildPastServices } from './buildAssetHistory.js';
import { CHECKLIST_BY_ASSET_TYPE } from './checklists.js';
import { getToday, offsetDate } from './dates.js';
import { SeededRandom } from './SeededRandom.js';

/** Turns the demo tables into a site's import records, which it collects in `site`. */
export class SiteBuilder {
    /**
     * @param {object} options
     * @param {string} [options.idPrefix] Starts every record id, as ids are unique across sites.
     * @param {string} [options.usernamePrefix] Starts every username, for the same reason.
     * @param {string} [options.today] `yyyy-MM-dd`. Every date is relative to it.
     */
    constructor({
        siteId,
        siteName,
        idPrefix = '',
        usernamePrefix = '',
        today = getToday(),
        seed = 1,
    }) {
        this.idPrefix = idPrefix;
        this.usernamePrefix = usernamePrefix;
        this.today = today;
        this.random = new SeededRandom(seed);
        this.assetTypeByCode = new Map();
        this.site = {
            siteId,
            siteName,
            users: [],
            assets: [],
            parts: [],
            workOrders: [],
            tasks: [],
            assetHistory: [],
            meterReadings: [],
        };
    }

    buildId(...segments) {
        return this.idPrefix + segments.join('-');
    }

    addRecord(collection, id, fields) {
        this.site[collection].push({ id, version: 1, ...fields });
    }

    addUser({ username, displayName, role = Role.TECHNICIAN, isActive = true }) {
        this.addRecord('users', this.buildId('user', username), {
            username: this.usernamePrefix + username,
            password: TEST_PASSWORD,
            displayName,
            role,
            siteName: this.site.siteName,
            isActive,
        });
    }

    addPart(fields) {
        this.addRecord('parts', this.buildId('part', fields.partNumber), fields);
    }

    addAsset({ code, equipmentName, location, type }) {
        this.assetTypeByCode.set(code, type);
        const name = `${equipmentName} ${code}`;
        this.addRecord('assets', this.buildId('asset', code), { code, name, location });
    }

    /** Adds past services, by the technicians added so far, and meter readings. */
    addAssetHistory(asset) {
        const assetId = this.buildId('asset', asset.code);
        const technicianNames = this.site.users
            .filter((user) => user.role === Role.TECHNICIAN && user.isActive)
            .map((user) => user.displayName);
        const options = { today: this.today, random: this.random, technicianNames };

        buildPastServices(asset, options).forEach((service, index) => {
            const id = this.buildId('history', asset.code, index);
            const taskId = this.buildId('past-task', asset.code, index);
            this.addRecord('assetHistory', id, { assetId, taskId, ...service });
        });
        buildMeterReadings(asset, options).forEach((reading, index) => {
            const id = this.buildId('reading', asset.code, index);
            this.addRecord('meterReadings', id, { assetId, ...reading });
        });
    }

    /** Takes a row in the format of WORK_ORDER_ROWS. */
    addWorkOrder([number, workOrderTitle, assetCode, ...taskRows]) {
        const workOrderId = this.buildId('wo', number);
        const assetId = this.buildId('asset', assetCode);
        const checklist = CHECKLIST_BY_ASSET_TYPE[this.assetTypeByCode.get(assetCode)] ?? [];
        this.addRecord('workOrders', workOrderId, {
            number: `WO-${number}`,
            title: workOrderTitle,
            assetId,
            status: WorkOrderStatus.OPEN,
        });
        taskRows.forEach((taskRow, index) => {
            const [assignee, dueInDays, priority, estimatedMinutes, title, instructions, options] =
                taskRow;
            this.addRecord('tasks', this.buildId('task', number, index + 1), {
                workOrderId,
                assetId,
                description: `${title}\n${instructions}`,
                priority,
                dueDate: offsetDate(this.today, dueInDays),
                assigneeId: assignee === null ? null : this.buildId('user', assignee),
                estimatedMinutes,
                checklist: options?.hasChecklist ? checklist : [],
            });
        });
    }
}
