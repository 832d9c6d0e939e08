rules_version = '2';

// A signed-in user reads their site's documents and writes only the documents that they own.
// Whatever no `allow` statement below matches is denied. Cloud Functions bypass these rules.
//
// The limits, enumerations and status transitions repeat functions/shared, which rules cannot
// import. tests/rules fails when the two differ.
service cloud.firestore {
  match /databases/{database}/documents {

    match /tasks/{taskId} {
      allow read: if canAccessSite(resource.data.siteId);
      allow update: if canAccessSite(resource.data.siteId)
        && isValidTaskUpdate(resource.data, request.resource.data);
    }

    // An entry's rules do not read its task, so work is stored whoever holds the task by then.
    match /taskEntries/{entryId} {
      allow read: if canAccessSite(resource.data.siteId);
      allow create: if canAccessSite(request.resource.data.siteId)
        && isId(entryId)
        && isValidNewEntry(request.resource.data);
      allow update: if canAccessSite(resource.data.siteId)
        && isValidEntryUpdate(resource.data, request.resource.data);
    }

    match /problemReports/{reportId} {
      allow read: if canAccessSite(resource.data.siteId);
      allow create: if canAccessSite(request.resource.data.siteId)
        && isId(reportId)
        && isValidNewReport(request.resource.data);
      allow update: if canAccessSite(resource.data.siteId)
        && isValidReportUpdate(resource.data, request.resource.data);
    }

    // No client write: role, site, account state and any entitlement come from the server alone.
    match /users/{userId} {
      allow read: if canAccessSite(resource.data.siteId);

      match /notifications/{notificationId} {
        allow read: if canAccessSite(resource.data.siteId) && isCaller(userId);
      }
    }

    match /workOrders/{workOrderId} {
      allow read: if canAccessSite(resource.data.siteId);
    }

    match /assets/{assetId} {
      allow read: if canAccessSite(resource.data.siteId);
    }

    match /parts/{partId} {
      allow read: if canAccessSite(resource.data.siteId);
    }

    match /assetHistory/{historyItemId} {
      allow read: if canAccessSite(resource.data.siteId);
    }

    match /meterReadings/{readingId} {
      allow read: if canAccessSite(resource.data.siteId);
    }

    // Sessions

    // Holds the only get(). A batch may make 20 get() calls and the app sends 20 writes a batch,
    // so no rule may call this twice.
    function canAccessSite(siteId) {
      return request.auth != null
        && request.auth.token.siteId == siteId
        && request.auth.token.sessionExpiresAt > request.time.toMillis()
        && isActiveOnTokenSite(get(/databases/$(database)/documents/users/$(request.auth.uid)).data);
    }

    function isActiveOnTokenSite(user) {
      return user.isActive == true && user.siteId == request.auth.token.siteId;
    }

    function isCaller(userId) {
      return request.auth.uid == userId;
    }

    // Replay protection

    // A write increases the sequence number of the device named in `lastDeviceId` and no other.
    // A write that is delivered twice, or after a later one from that device, fails this check.
    function isLatestDeviceWrite(storedNumbers, data) {
      let numbers = data.sequenceNumberByDeviceId;
      let deviceId = data.lastDeviceId;
      return data.updatedAt == request.time
        && isId(deviceId)
        && numbers.diff(storedNumbers).affectedKeys().hasOnly([deviceId])
        && isNonNegativeInteger(numbers[deviceId])
        && numbers[deviceId] > storedNumbers.get(deviceId, -1);
    }

    function getSyncFields() {
      return ['updatedAt', 'lastDeviceId', 'sequenceNumberByDeviceId'];
    }

    function changesOnlyFields(before, after, fields) {
      return after.diff(before).affectedKeys().hasOnly(fields.concat(getSyncFields()));
    }

    // Reading a missing field fails a rule, so a field whose value is checked is also required.
    function hasOnlyFields(data, fields) {
      return data.keys().hasOnly(fields.concat(getSyncFields()));
    }

    // Tasks

    function isValidTaskUpdate(before, after) {
      return isTaskWritable(before)
        && isLatestDeviceWrite(before.sequenceNumberByDeviceId, after)
        && (before.assigneeId == null
          ? isValidClaim(before, after)
          : isValidAssigneeUpdate(before, after));
    }

    function isTaskWritable(task) {
      return task.status != 'uploaded'
        && task.submissionId == null
        && !task.isWorkOrderClosed
        && !task.isDeleted;
    }

    function isValidClaim(before, after) {
      return before.status == 'queued'
        && changesOnlyFields(before, after, [
          'assigneeId', 'status', 'assignmentVersion', 'claimedDate', 'pinned', 'pinOrder',
          'completedAt'
        ])
        && isCaller(after.assigneeId)
        && after.status == 'assigned'
        && after.assignmentVersion is int
        && after.assignmentVersion == before.assignmentVersion + 1
        && isDate(after.claimedDate)
        && after.pinned == false
        && after.pinOrder is int
        && after.pinOrder == 0
        && after.completedAt == null;
    }

    // The app writes the `assignmentVersion` that it expects. A stale value would change the
    // field, which is not in the list.
    function isValidAssigneeUpdate(before, after) {
      return isCaller(before.assigneeId)
        && changesOnlyFields(before, after, [
          'status', 'completedAt', 'holdReason', 'holdNote', 'pinned', 'pinOrder'
        ])
        && (after.status == before.status || canChangeStatus(before.status, after.status))
        && (after.completedAt == null || isNonNegativeInteger(after.completedAt))
        && after.holdReason in [
          null, 'waiting_for_parts', 'machine_in_use', 'called_away', 'need_help', 'end_of_shift'
        ]
        && isText(after.holdNote, 500)
        && after.pinned is bool
        && isNonNegativeInteger(after.pinOrder);
    }

    function canChangeStatus(status, nextStatus) {
      let nextStatusesByStatus = {
        'assigned': ['in_progress', 'completed'],
        'in_progress': ['on_hold', 'completed'],
        'on_hold': ['in_progress', 'completed'],
        'completed': ['in_progress']
      };
      return nextStatus in nextStatusesByStatus.get(status, []);
    }

    // Documents that their author owns

    function isNewDocumentOfCaller(data) {
      return isCaller(data.authorId)
        && isNonNegativeInteger(data.createdAt)
        && data.isDeleted == false
        && isLatestDeviceWrite({}, data);
    }

    // A tombstone is permanent, so a late edit cannot restore a deleted document.
    function isUpdateByAuthor(before, after) {
      return isCaller(before.authorId)
        && after.isDeleted in [before.isDeleted, true]
        && isLatestDeviceWrite(before.sequenceNumberByDeviceId, after);
    }

    // Problem reports

    function isValidNewReport(report) {
      return isNewDocumentOfCaller(report)
        && hasOnlyFields(report, [
          'siteId', 'authorId', 'createdAt', 'isDeleted', 'assetId', 'sourceTaskId', 'description',
          'priority', 'status', 'resolvedBy', 'resolvedAt', 'convertedTaskId', 'dismissalReason'
        ])
        && isId(report.assetId)
        && (report.sourceTaskId == null || isId(report.sourceTaskId))
        && hasValidReportContent(report)
        && report.status == 'open'
        && report.resolvedBy == null
        && report.resolvedAt == null
        && report.convertedTaskId == null
        && report.dismissalReason == '';
    }

    function isValidReportUpdate(before, after) {
      return isUpdateByAuthor(before, after)
        && before.status == 'open'
        && changesOnlyFields(before, after, ['description', 'priority', 'isDeleted'])
        && hasValidReportContent(after);
    }

    function hasValidReportContent(report) {
      return isRequiredText(report.description, 4000)
        && report.priority in ['urgent', 'high', 'normal', 'low'];
    }

    // Task entries

    function isValidNewEntry(entry) {
      return isNewDocumentOfCaller(entry)
        && entry.submissionId == null
        && entry.isSubmitted == false
        && hasValidEntryContent(entry);
    }

    // A signature attests to one task, so it cannot move to another.
    function isValidEntryUpdate(before, after) {
      return isUpdateByAuthor(before, after)
        && before.submissionId == null
        && !after.diff(before).affectedKeys().hasAny([
          'siteId', 'type', 'authorId', 'createdAt', 'submissionId', 'isSubmitted'
        ])
        && (before.type != 'signature' || after.taskId == before.taskId)
        && hasValidEntryContent(after);
    }

    function hasValidEntryContent(entry) {
      return (entry.type == 'reportPhoto' ? entry.taskId == null : isId(entry.taskId))
        && hasFieldsOfType(entry, entry.type);
    }

    // Conditionals evaluate one branch. With `||`, a refused write exceeds the limit of 1,000
    // evaluated expressions.
    function hasFieldsOfType(entry, type) {
      return type == 'timeEntry' ? isTimeEntry(entry)
        : type == 'partUsage' ? isPartUsage(entry)
        : type == 'photo' ? isTaskPhoto(entry)
        : type == 'reportPhoto' ? isReportPhoto(entry)
        : type == 'comment' ? isComment(entry)
        : type == 'signature' ? isSignature(entry)
        : type == 'checklistAnswer' ? isChecklistAnswer(entry)
        : type == 'meterReading' ? isMeterReading(entry)
        : false;
    }

    function hasOnlyEntryFields(entry, typeFields) {
      return hasOnlyFields(entry, typeFields.concat([
        'siteId', 'authorId', 'createdAt', 'isDeleted', 'type', 'taskId', 'submissionId',
        'isSubmitted'
      ]));
    }

    function isTimeEntry(entry) {
      return hasOnlyEntryFields(entry, ['start', 'end', 'minutes', 'source', 'workDate'])
        && (entry.start == null || isNonNegativeInteger(entry.start))
        && (entry.end == null || isNonNegativeInteger(entry.end))
        && entry.minutes is int && entry.minutes >= 1 && entry.minutes <= 1440
        && entry.source in ['timer', 'manual']
        && isDate(entry.workDate);
    }

    function isPartUsage(entry) {
      return hasOnlyEntryFields(entry, ['partId', 'partNumber', 'unit', 'quantity', 'scanned'])
        && isId(entry.partId)
        && isText(entry.partNumber, 200)
        && isUnit(entry.unit)
        && entry.quantity is number && entry.quantity > 0 && entry.quantity <= 9999
        && entry.scanned is bool;
    }

    function isTaskPhoto(entry) {
      return hasOnlyEntryFields(entry, ['remoteKey', 'caption', 'takenAt'])
        && hasValidPhotoContent(entry);
    }

    function isReportPhoto(entry) {
      return hasOnlyEntryFields(entry, ['remoteKey', 'caption', 'takenAt', 'reportId'])
        && hasValidPhotoContent(entry)
        && isId(entry.reportId);
    }

    function hasValidPhotoContent(entry) {
      return isRemoteKeyOrNull(entry.remoteKey)
        && isText(entry.caption, 500)
        && isNonNegativeInteger(entry.takenAt);
    }

    function isComment(entry) {
      return hasOnlyEntryFields(entry, ['text']) && isRequiredText(entry.text, 2000);
    }

    function isSignature(entry) {
      return hasOnlyEntryFields(entry, ['signerName', 'remoteKey', 'signedAt'])
        && isRequiredText(entry.signerName, 200)
        && isRemoteKeyOrNull(entry.remoteKey)
        && isNonNegativeInteger(entry.signedAt);
    }

    function isChecklistAnswer(entry) {
      return hasOnlyEntryFields(entry, [
          'stepId', 'stepLabel', 'stepType', 'unit', 'value', 'answeredAt'
        ])
        && isId(entry.stepId)
        && isText(entry.stepLabel, 200)
        && entry.stepType in ['check', 'pass_fail', 'number', 'text']
        && isUnit(entry.unit)
        && (entry.value is bool || isReadingValue(entry.value) || isText(entry.value, 500))
        && isNonNegativeInteger(entry.answeredAt);
    }

    function isMeterReading(entry) {
      return hasOnlyEntryFields(entry, ['assetId', 'name', 'value', 'unit', 'readAt'])
        && isId(entry.assetId)
        && isRequiredText(entry.name, 200)
        && isReadingValue(entry.value)
        && isUnit(entry.unit)
        && isNonNegativeInteger(entry.readAt);
    }

    // Field values

    // The schemas count code points, but size() counts UTF-16 code units, of which an emoji has
    // two. Replacing each code point with one ASCII character makes the counts agree.
    function isText(value, maxLength) {
      return value is string && value.replace('(?s).', '_').size() <= maxLength;
    }

    // The pattern lists the characters that JavaScript's trim() removes.
    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && !value.matches('[\\s\\p{Z}\\x0B\\x{FEFF}]*');
    }

    function isUnit(value) {
      return isText(value, 40);
    }

    function isRemoteKeyOrNull(value) {
      return value == null || (isText(value, 200) && value != '');
    }

    function isId(value) {
      return value is string && value.size() <= 128 && value.matches('[A-Za-z0-9][\\w.@-]*');
    }

    // The upper bound is JavaScript's Number.MAX_SAFE_INTEGER.
    function isNonNegativeInteger(value) {
      return value is int && value >= 0 && value <= 9007199254740991;
    }

    function isReadingValue(value) {
      return value is number && value >= -1000000000000 && value <= 1000000000000;
    }

    // A calendar date as yyyy-MM-dd.
    function isDate(value) {
      return value is string
        && value.matches('\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[1-3]\\d)')
        && int(value[8:10]) <= getDaysInMonth(int(value[0:4]), int(value[5:7]));
    }

    function getDaysInMonth(year, month) {
      let isLeapYear = year % 4 == 0 && (year % 100 != 0 || year % 400 == 0);
      return [31, isLeapYear ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month - 1];
    }
  }
}
