import { setImmediate as waitForNextMacrotask } from 'node:timers/promises';
import { Role, StepType } from '@shiftwrench/functions/shared/constants';
import { createTestSite } from '../../support/testSite';
import { pickAction } from '../actions/pickAction';
import { checkUnsentWorkHidden } from '../checks/privacyChecks';
import { Ledger } from './Ledger';
import { createRandom, forkRandom } from './random';
import { recoverAndCheck } from './recovery';
import { ScenarioReport, ViolationType } from './ScenarioReport';
import { SimulatedDevice } from './SimulatedDevice';
import { NoCandidateError, Step } from './Step';

const SAME_DEVICE_PROBABILITY = 0.65;
/** Otherwise the next step starts while this step's requests are in flight. */
const IDLE_WAIT_PROBABILITY = 0.8;
/** More than a scenario can use, because the CMMS clamps stock at zero. */
const INITIAL_STOCK = 100_000;

const CHECKLIST = [{ id: 'pressure', type: StepType.NUMBER, label: 'Pressure', unit: 'bar' }];
const SITE_OPTIONS = {
    tasks: ['sam', 'sam', 'alex', null].map((assignee) => ({ assignee, checklist: CHECKLIST })),
    assets: [{}],
    parts: [{ qtyOnHand: INITIAL_STOCK }, { qtyOnHand: INITIAL_STOCK }],
};

/** One seed's run on a site of its own: random steps with faults, then recovery and the checks. */
export class Scenario {
    constructor(seed, stepCount) {
        this.stepCount = stepCount;
        this.random = createRandom(seed);
        this.ledger = new Ledger();
        this.report = new ScenarioReport(seed);
        this.devices = [];
        this.currentTaskIdByDevice = new Map();
        this.disabledUserIds = new Set();
        this.valueCount = 0;
    }

    /** Resolves to the ScenarioReport. */
    async runScenario() {
        try {
            await this.setUpSite();
            await this.runSteps();
            await recoverAndCheck(this);
        } catch (error) {
            this.report.addViolation(ViolationType.UNEXPECTED_ERROR, error.stack);
        } finally {
            await Promise.all(this.devices.map((device) => device.disposeDevice()));
        }
        return this.report;
    }

    async setUpSite() {
        // With Alex as a second manager, two managers can act on one task or report.
        const role = this.random.pickItem([Role.TECHNICIAN, Role.TECHNICIAN, Role.MANAGER]);
        this.site = await createTestSite({ ...SITE_OPTIONS, users: { alex: { role } } });
        const { sam, alex, manager } = this.site.users;
        [this.phone, this.tablet, this.managerPhone] = await Promise.all([
            this.addDevice('phone', [sam]),
            this.addDevice('tablet', [sam, alex]),
            this.addDevice('manager', [manager]),
        ]);
    }

    async addDevice(name, users) {
        const { ledger, report } = this;
        const random = forkRandom(this.random);
        const device = new SimulatedDevice({ name, users, random, ledger, report });
        // With one millisecond added by each step, no two timers start at the same instant.
        const startTime = new Date().setMilliseconds(this.devices.length * (this.stepCount + 1));
        device.clock.setTime(startTime);
        this.devices.push(device);
        await device.startApp();
        await device.startSession(random.pickItem(users));
        await device.network.waitUntilIdle();
        await device.workingSetService.startWorking();
        device.network.areFaultsEnabled = true;
        return device;
    }

    async runSteps() {
        const { phone, tablet, managerPhone } = this;
        let device = phone;
        for (let index = 1; index <= this.stepCount; index += 1) {
            if (this.random.getFraction() >= SAME_DEVICE_PROBABILITY) {
                device = this.random.pickItem([phone, phone, tablet, tablet, managerPhone]);
            }
            const shouldWait = this.random.getFraction() < IDLE_WAIT_PROBABILITY;
            await this.runStep(index, device, forkRandom(this.random));
            this.devices.forEach(({ network }) => network.advanceStep());
            await (shouldWait ? device.network.waitUntilIdle() : waitForNextMacrotask());
            checkUnsentWorkHidden(this, device);
        }
    }

    async runStep(index, device, random) {
        if (device.appProcess.isKilled) {
            await device.restartApp();
            await waitForNextMacrotask();
        }
        device.clock.setTime(device.clock.getTime() + 1);
        let hasActed = false;
        while (!hasActed) {
            hasActed = await this.tryAction(pickAction(device, random), { index, device, random });
        }
    }

    /** Resolves to false if `action` has nothing to act on. */
    async tryAction(action, stepOptions) {
        try {
            await action(new Step({ ...stepOptions, scenario: this, actionName: action.name }));
            this.report.actionNames.push(action.name);
        } catch (error) {
            if (error instanceof NoCandidateError) {
                return false;
            }
            this.report.checkError(stepOptions.device.name, error);
        }
        return true;
    }
}
