/** Each comment lists the route's parameters. */
export const RouteName = Object.freeze({
    MAIN_TABS: 'MainTabs',
    HOME: 'Home',
    UPCOMING: 'Upcoming',
    SCAN: 'Scan',
    QUEUE: 'Queue',
    SUMMARY: 'Summary',

    /** taskId */
    TASK_DETAIL: 'TaskDetail',
    /** taskId */
    ADD_PART: 'AddPart',
    /** taskId or reportId */
    PHOTO_CAPTURE: 'PhotoCapture',
    /** entryId of a photo or a signature */
    MEDIA_VIEWER: 'MediaViewer',
    /** taskId */
    SIGNATURE: 'Signature',
    /** assetId */
    ASSET: 'Asset',
    /** workOrderId */
    WORK_ORDER: 'WorkOrder',
    /** partId, and optionally isScanned */
    PART: 'Part',
    INVENTORY: 'Inventory',
    UPLOAD_RESULTS: 'UploadResults',
    RECEIPTS: 'Receipts',
    SYNC_STATUS: 'SyncStatus',
    /** taskId */
    CONFLICT_REVIEW: 'ConflictReview',
    SETTINGS: 'Settings',
    SESSION_RENEWAL: 'SessionRenewal',
    /** All optional: assetId, sourceTaskId, description */
    NEW_PROBLEM_REPORT: 'NewProblemReport',
    PROBLEM_REPORTS: 'ProblemReports',
    /** reportId */
    PROBLEM_REPORT: 'ProblemReport',
    /** All optional: assetId, workOrderId, problemReportId, refusedTaskId */
    NEW_TASK: 'NewTask',
    TEAM: 'Team',
});
