const MEGABYTE = 1024 * 1024;

/** Size and count limits that the app and the server both enforce. */
export const LIMITS = {
  csvRowCount: 10_000,
  csvFileBytes: 10 * MEGABYTE,
  importTextLength: 8_000,
  notesLength: 10_000,
  photosPerListing: 30,
  photoBytes: 20 * MEGABYTE,
  mediaBytesPerWorkspace: 5 * 1024 * MEGABYTE,
  pushChangeCount: 500,
  pushBytes: 2 * MEGABYTE,
  pullRecordCount: 1_000,
  pullBytes: 2 * MEGABYTE,
  listingsPerWorkspace: 50_000,
  membersPerWorkspace: 10,
  destinationsPerWorkspace: 10,
  workspacesPerAccount: 20,
  workspaceNameLength: 40,
  deletedRetentionDays: 30,
} as const;
