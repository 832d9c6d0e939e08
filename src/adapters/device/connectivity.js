import NetInfo from '@react-native-community/netinfo';

/** `isConnected` is null while unknown. A request is then attempted, and its result decides. */
function getIsConnected(state) {
    return state.isConnected !== false;
}

export function createConnectivity() {
    // The default reachability check polls a Google URL.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return {
        // `fetch` returns a cached state, which iOS does not update in the background.
        checkIsConnected: async () => getIsConnected(await NetInfo.refresh()),
        subscribe: (listener) =>
            NetInfo.addEventListener((state) => listener(getIsConnected(state))),
    };
}
