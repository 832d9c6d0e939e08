export const TaskSheetName = Object.freeze({
    STATUS: 'status',
    HOLD: 'hold',
    RELEASE: 'release',
    TIME: 'time',
    COMMENT: 'comment',
    ASSIGN: 'assign',
});
