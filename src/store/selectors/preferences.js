import { createSelector } from 'reselect';

const DEFAULT_PREFERENCES = Object.freeze({
    lockEnabled: false,
    areNotificationsEnabled: true,
    hasAnsweredNotificationPrompt: false,
    /** 'system', 'light' or 'dark'. */
    appearance: 'system',
    /** The filters and sort of each task list, by list name. */
    listSettingsByName: {},
    /** The assets and parts last opened from the Scan tab, newest first. */
    recentScans: [],
});

export const selectPreferences = createSelector([(state) => state.preferences], (preferences) => ({
    ...DEFAULT_PREFERENCES,
    ...preferences,
}));

export function selectPreference(state, preferenceName) {
    return selectPreferences(state)[preferenceName];
}
