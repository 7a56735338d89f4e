export const detail = {
  rank: {
    buy: 'No. {{rank}} of {{count}}',
    rent: 'No. {{rank}} of {{count}}',
    car: 'No. {{rank}} of {{count}}',
  },
  addToShortlist: 'Add to shortlist',
  removeFromShortlist: 'Remove from shortlist',
  homeFacts: 'Details',
  carFacts: 'Details',
  callAgent: 'Call the agent',
  openSource: 'Open the source link',
  cannotOpen: 'This phone cannot open it',
  notFound: 'This listing has been deleted',
  notFoundMessage: 'It stays in Recently Deleted for {{days}} days.',
};
