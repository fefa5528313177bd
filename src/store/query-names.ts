/** The first element of each query key. */
export const QUERY_NAMES = {
  notes: 'notes',
  searchResultCount: 'searchResultCount',
  trash: 'trash',
  versions: 'versions',
  versionBody: 'versionBody',
  inboxItems: 'inboxItems',
  inboxCounts: 'inboxCounts',
  inboxLayout: 'inboxLayout',
  safetyCopies: 'safetyCopies',
  lastDirectoryBackup: 'lastDirectoryBackup',
} as const;
