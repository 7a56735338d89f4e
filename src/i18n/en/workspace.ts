export const workspace = {
  title: 'Workspaces',
  detailTitle: 'Workspace',
  defaultName: 'My notebook',
  current: 'Current',
  owner: 'Owner',
  private: 'Only you',
  listings_one: '{{count}} listing',
  listings_other: '{{count}} listings',
  members_one: '{{count}} member',
  members_other: '{{count}} members',
  manage: 'Manage {{name}}',
  open: 'Switch to this workspace',
  switched: 'Switched to {{name}}',
  footnote: 'Each workspace has its own listings, destinations and weights.',
  upsell: {
    title: 'Decide together',
    message:
      'With Pro, your notebook syncs across your phones, and you can share it with your partner or family.',
    action: 'See Pro',
  },
  formerAccount:
    'Kept from a deleted account, so it cannot be synced. You can copy its listings to another workspace.',
  name: 'Name',
  namePlaceholder: 'e.g. Our first home',
  create: {
    action: 'New workspace',
    description: 'Start an empty one, and invite others to it',
    confirm: 'Create',
  },
  join: {
    action: 'Join with a code',
    description: 'Use a code that you were sent',
    message:
      'Type the code, or paste the whole invitation. Your own listings are not added to the workspace.',
    code: 'Invite code',
    placeholder: '12 characters',
    paste: 'Paste',
    confirm: 'Join',
    joined: 'Joined {{name}}',
  },
  rename: 'Rename',
  memberList: {
    title: 'Members',
    loadFailed: 'Members not loaded',
    you: 'You',
    joinedOn: 'Joined {{date}}',
    remove: 'Remove {{email}}',
    removeTitle: 'Remove {{email}}?',
    removeMessage:
      'They get no more updates and can no longer edit. Their phone keeps a read-only copy of what it has now.',
    removeConfirm: 'Remove member',
    footnote:
      'Every member can add, edit and delete records. Only the owner can invite or remove members.',
  },
  invite: {
    action: 'Invite someone',
    title: 'Invite to {{name}}',
    validity: 'For one person, until {{date}}',
    visibility:
      'They will see and can edit everything in this workspace: listings, notes, photos, budgets and commute destinations. They also see the members’ email addresses.',
    requirement: 'They need their own account with Pro.',
    share: 'Send invitation',
    text: 'Join “{{name}}” on Zhuxing, and let’s compare homes and cars together.\nInvite code: {{code}}\nIn the app, open Settings > Workspaces > Join with a code. It works once, until {{date}}.',
  },
  exit: {
    leave: {
      action: 'Leave workspace',
      title: 'Leave {{name}}?',
      message:
        'It is removed from your phone, and the other members keep it. You need a new invitation to return.',
    },
    delete: {
      action: 'Delete workspace',
      title: 'Delete {{name}}?',
      message:
        'Its listings and photos are erased from this phone and from the server. Other phones keep a read-only copy. This cannot be undone.',
    },
    remove: {
      action: 'Remove from this phone',
      title: 'Remove {{name}} from this phone?',
      message:
        'Its listings and photos are erased from this phone. Whatever exists only here is lost.',
    },
    unsent_one: '{{count}} change has not been sent, and will be lost.',
    unsent_other: '{{count}} changes have not been sent, and will be lost.',
  },
  gone: 'This workspace is no longer on this phone',
  copy: {
    title_one: 'Copy {{count}} listing to',
    title_other: 'Copy {{count}} listings to',
    message:
      'Communities, notes and photos are copied too, and every member there can see them. The originals stay here.',
    noTarget: 'There is no other workspace to copy to. Create or join one in Settings.',
    confirm: 'Copy',
    done: 'Copied to {{name}}',
    missingPhotos_one: 'Copied to {{name}}, without {{count}} photo that is not downloaded yet',
    missingPhotos_other: 'Copied to {{name}}, without {{count}} photos that are not downloaded yet',
  },
};
