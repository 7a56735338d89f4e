import { syncErrors } from './syncErrors';
import { workspace } from './workspace';

export const sync = {
  errors: syncErrors,
  workspace,
  title: 'Sync',
  syncNow: 'Sync now',
  signIn: 'Sign in',
  renew: 'Renew Pro',
  exportCsv: 'Export as CSV',
  unsent_one: '{{count}} unsent change',
  unsent_other: '{{count}} unsent changes',
  status: {
    local: 'Only on this phone',
    readOnly: 'Read-only',
    signedOut: 'Sync paused',
    otherAccount: 'Sync paused',
    lapsed: 'Sync paused',
    offline: 'Offline',
    failed: 'Sync will retry',
    syncing: 'Syncing…',
    refused: 'Some changes were refused',
    synced: 'Synced',
  },
  explanation: {
    local: 'This workspace is not backed up, and nobody else can see it.',
    readOnly:
      'This workspace was deleted, or you are no longer a member. You can still view and export this copy.',
    signedOut:
      'You are signed out. Keep editing: your changes are sent when you sign in to the same account.',
    otherAccount:
      'This workspace belongs to another account. It syncs again when that account signs in.',
    lapsed: 'Pro has expired. Everything stays on this phone, and sync resumes when you renew.',
    offline: 'Keep editing. Changes are saved on this phone and sent when you are back online.',
    syncing: 'You can keep using the app meanwhile.',
    refused: 'They are still on this phone. Everything else is in sync.',
    synced: 'Everything in this workspace is up to date.',
  },
  progress: {
    push: 'Sending {{completed}} of {{total}}',
    pull: 'Receiving… {{completed}} so far',
    upload: 'Uploading photos, {{completed}} of {{total}}',
    download: 'Downloading photos, {{completed}} of {{total}}',
  },
  details: {
    workspace: 'Workspace',
    manage: 'Manage workspace',
    lastSync: 'Last synced',
    never: 'Not yet',
    unsent: 'Unsent changes',
    footnote:
      'If two people change different fields, both changes stay. For the same field, the later change wins.',
  },
  firstSync: {
    title: 'Sync this notebook?',
    message:
      'Its listings, notes and photos are uploaded to your account, and stay on this phone too. Only people you invite can see them.',
    accept: 'Turn on sync',
    decline: 'Not now',
  },
  refusals: {
    title: 'Refused changes',
    count_one: '{{count}} change refused',
    count_other: '{{count}} changes refused',
    more: 'And {{count}} more',
    retry: 'Send again',
    discard: 'Discard',
    discardAll: 'Discard all',
    confirmTitle_one: 'Discard this change?',
    confirmTitle_other: 'Discard {{count}} changes?',
    confirmMessage:
      'An edited record returns to its last synced version. One that never synced is erased, with its photos.',
    issue: '{{field}}: {{issue}}',
    types: {
      home: 'Home',
      car: 'Car',
      community: 'Community',
      carModel: 'Car series',
      destination: 'Destination',
      commute: 'Commute',
      weightSet: 'Weights',
      preferences: 'Preferences',
      photo: 'Photo',
    },
    reasons: {
      invalidChange: 'The server did not understand this change. Updating the app may help.',
      invalidFields: 'The server did not accept a value.',
      clockAhead: 'Its time is in the future. Check this phone’s date and time.',
      listingLimitReached: 'A workspace holds up to {{limits.listingsPerWorkspace}} listings.',
      destinationLimitReached:
        'A workspace holds up to {{limits.destinationsPerWorkspace}} destinations. Delete one, then send again.',
      photoLimitReached:
        'A listing holds up to {{limits.photosPerListing}} photos. Remove one, then send again.',
      mediaLimitReached:
        'This workspace’s photo storage is full. Permanently delete some listings, then send again.',
      invalidImage: 'The photo is damaged or in a format that cannot be synced.',
      payloadTooLarge: 'The photo is too large to sync.',
      photoFileMissing: 'The photo’s file is not on this phone.',
    },
  },
};
