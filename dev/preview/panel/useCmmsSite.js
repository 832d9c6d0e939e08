import { keyBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { getTaskTitle } from '@shiftwrench/functions/shared/taskDocument';
import { CmmsControlClient } from '../../cmms/CmmsControlClient.js';
import { getAppControl } from './appFrame.js';

const POLL_INTERVAL_MS = 2000;

const indexById = (records) => keyBy(records, (record) => record.id);

async function loadSite() {
    const { userId, siteId } = await getAppControl().adapters.backend.getSignedInUser();
    const cmms = new CmmsControlClient(siteId);
    const [submissions, users, tasks, workOrders, assets] = await Promise.all([
        cmms.getSubmissions(),
        ...['users', 'tasks', 'workOrders', 'assets'].map((name) => cmms.getRecords(name)),
    ]);
    const workOrdersById = indexById(workOrders);
    const assetsById = indexById(assets);
    const joinedTasks = tasks.map((task) => ({
        ...task,
        title: getTaskTitle(task),
        workOrder: workOrdersById[task.workOrderId],
        asset: assetsById[task.assetId],
    }));
    return { userId, cmms, submissions, users, tasks: joinedTasks };
}

/** Polls the signed-in user's site. Returns null while signed out or without a backend. */
export function useCmmsSite() {
    const [site, setSite] = useState(null);
    useEffect(() => {
        const refreshSite = () => loadSite().then(setSite, () => setSite(null));
        const intervalId = setInterval(refreshSite, POLL_INTERVAL_MS);
        return () => clearInterval(intervalId);
    }, []);
    return site;
}
