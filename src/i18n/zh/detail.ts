export const detail = {
  rank: {
    buy: '{{count}} 套中第 {{rank}} 名',
    rent: '{{count}} 套中第 {{rank}} 名',
    car: '{{count}} 辆中第 {{rank}} 名',
  },
  addToShortlist: '加入候选',
  removeFromShortlist: '移出候选',
  homeFacts: '房源信息',
  carFacts: '车辆信息',
  callAgent: '拨打电话',
  openSource: '打开来源链接',
  cannotOpen: '这台设备无法打开',
  notFound: '这条记录已被删除',
  notFoundMessage: '删除后 {{days}} 天内，可以在“最近删除”里恢复。',
};
