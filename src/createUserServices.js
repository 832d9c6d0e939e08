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
import { AlertService } from './services/alert.service';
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
    const services = { store };
    // Each constructor takes what it needs from the adapters and the services built before it.
    const getDependencies = () => ({ ...adapters, ...services });

    // Local work.
    services.preferenceService = new PreferenceService(getDependencies());
    services.draftService = new DraftService(getDependencies());
    services.checklistService = new ChecklistService(getDependencies());
    services.taskService = new TaskService(getDependencies());
    services.timerService = new TimerService(getDependencies());
    services.entryService = new EntryService(getDependencies());
    services.assignmentService = new AssignmentService(getDependencies());
    services.conflictService = new ConflictService(getDependencies());
    services.lockService = new LockService(getDependencies());
    services.catalogSearchService = new CatalogSearchService(getDependencies());

    // Reading from the server.
    services.serverService = new ServerService(getDependencies());
    services.snapshotService = new SnapshotService(getDependencies());
    services.changeFeedService = new ChangeFeedService(getDependencies());
    services.workingSetService = new WorkingSetService(getDependencies());
    services.catalogService = new CatalogService(getDependencies());
    services.assetService = new AssetService(getDependencies());
    services.pullService = new PullService(getDependencies());
    services.problemReportService = new ProblemReportService(getDependencies());

    // Sending to the server.
    services.mediaService = new MediaService(getDependencies());
    services.deliveryService = new DeliveryService(getDependencies());
    services.outboxService = new OutboxService(getDependencies());
    services.uploadService = new UploadService(getDependencies());

    // Coordination.
    services.alertService = new AlertService({
        ...getDependencies(),
        onAssignment: () => services.syncService.runSync(),
    });
    services.purgeService = new PurgeService(getDependencies());
    services.syncService = new SyncService(getDependencies());
    services.schedulerService = new SchedulerService(getDependencies());

    const { lockService, alertService, schedulerService, catalogService } = services;
    return {
        ...services,
        async startServices({ hasJustSignedIn }) {
            lockService.startService({ hasJustSignedIn });
            await services.checklistService.saveValidDrafts();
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
