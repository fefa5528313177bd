export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const INBOX_FILTERS = ['all', 'active', 'done'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type InboxFilter = (typeof INBOX_FILTERS)[number];

export interface Preferences {
  theme: ThemePreference;
  inboxFilter: InboxFilter;
}

export const DEFAULT_PREFERENCES: Preferences = { theme: 'system', inboxFilter: 'active' };
