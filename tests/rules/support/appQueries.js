import { Collection } from '@shiftwrench/functions/shared/constants';
import { range, uniqBy, without } from 'es-toolkit';
import * as queries from '../../../src/domain/queries';
import { OWNER, SITE_ID } from './callers';

/** The top-level collections that a site's users can read. */
export const SITE_COLLECTIONS = without(
    Object.values(Collection),
    Collection.NOTIFICATIONS,
    Collection.SUBMISSIONS
);

const QUERY_PARAMETERS = {
    siteId: SITE_ID,
    userId: OWNER.id,
    assetId: 'asset-1',
    reportId: 'report-1',
    taskIds: range(queries.MAX_IN_FILTER_LENGTH).map((index) => `task-${index}`),
};

/** Returns one case, or one for each collection if `buildQuery` takes a collection. */
function buildQueryCases([builderName, buildQuery]) {
    const cases = SITE_COLLECTIONS.map((collection) => {
        const query = buildQuery({ ...QUERY_PARAMETERS, collection });
        return { builderName, collectionName: query.path.split('/').at(-1), query };
    });
    return uniqBy(cases, ({ collectionName }) => collectionName);
}

/** Every query that the app can send. A new builder is included without a change here. */
export const APP_QUERY_CASES = Object.entries(queries)
    .filter(([exportName]) => /^build\w+Query$/.test(exportName))
    .flatMap(buildQueryCases);
