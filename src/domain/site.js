/** False for a `record` that is undefined or has no `siteId`, such as an unsent task. */
export function isOnOtherSite(record, siteId) {
    return record?.siteId !== undefined && record.siteId !== siteId;
}
