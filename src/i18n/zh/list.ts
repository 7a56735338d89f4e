export const list = {
  addAny: '添加记录',
  addListing: { buy: '添加买房房源', rent: '添加租房房源', car: '添加车辆' },
};
