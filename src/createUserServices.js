import { omit } from 'es-toolkit';
import { AlertService } from './services/alert.service';
import { AssetService } from './services/asset.service';
import { AssignmentService } from './services/assignment.service';
import { CatalogService } from './services/catalog.service';
import { CatalogSearchService } from './services/catalogSearch.service';
import { ChangeFeedService } from './services/changeFeed.service';
import { ChecklistService } from './services/checklist.service';
import { ConflictService } from './services/conflict.service';
import { DeliveryService } from './services/delivery.service';
import { DraftService } from './services/draft.service';
import { EntryService } from './services/entry.service';
import { LockService } from './services/lock.service';
import { MediaService } from './services/media.service';
import { OutboxService } from './services/outbox.service';
import { PreferenceService } from './services/preference.service';
import { ProblemReportService } from './services/problemReport.service';
import { PullService } from './services/pull.service';
import { PurgeService } from './services/purge.service';
import { SchedulerService } from './services/scheduler.service';
import { ServerService } from './services/server.service';
import { SnapshotService } from './services/snapshot.service';
import { SyncService } from './services/sync.service';
import { TaskService } from './services/task.service';
import { TimerService } from './services/timer.service';
import { UploadService } from './services/upload.service';
import { WorkingSetService } from './services/workingSet.service';

/** Builds the services of one signed-in user around their `store`. */
export function createUserServices(adapters, store) {
    // Each constructor takes what it needs from the adapters and the services built before it.
    const services = { ...adapters, store };

    // Local work.
    services.preferenceService = new PreferenceService(services);
    services.draftService = new DraftService(services);
    services.checklistService = new ChecklistService(services);
    services.taskService = new TaskService(services);
    services.timerService = new TimerService(services);
    services.entryService = new EntryService(services);
    services.assignmentService = new AssignmentService(services);
    services.conflictService = new ConflictService(services);
    services.lockService = new LockService(services);
    services.catalogSearchService = new CatalogSearchService(services);

    // Reading from the server.
    services.serverService = new ServerService(services);
    services.snapshotService = new SnapshotService(services);
    services.changeFeedService = new ChangeFeedService(services);
    services.workingSetService = new WorkingSetService(services);
    services.catalogService = new CatalogService(services);
    services.assetService = new AssetService(services);
    services.pullService = new PullService(services);
    services.problemReportService = new ProblemReportService(services);

    // Sending to the server.
    services.mediaService = new MediaService(services);
    services.deliveryService = new DeliveryService(services);
    services.outboxService = new OutboxService(services);
    services.uploadService = new UploadService(services);

    // Coordination.
    services.alertService = new AlertService({
        ...services,
        onAssignment: () => services.syncService.runSync(),
    });
    services.purgeService = new PurgeService(services);
    services.syncService = new SyncService(services);
    services.schedulerService = new SchedulerService(services);

    const { lockService, checklistService, alertService, schedulerService, catalogService } =
        services;
    return {
        ...omit(services, Object.keys(adapters)),
        async startServices({ hasJustSignedIn }) {
            lockService.startService({ hasJustSignedIn });
            await checklistService.saveValidDrafts();
            if (hasJustSignedIn) {
                await services.conflictService.retryOtherSiteReports();
            }
            alertService.startService();
            await schedulerService.startService();
        },
        async stopServices() {
            lockService.stopService();
            alertService.stopService();
            schedulerService.stopService();
            await store.close();
            // The next user of this site opens the same catalog.
            await catalogService.waitUntilIdle();
        },
    };
}
