export const list = {
  addAny: 'Add a listing',
  addListing: { buy: 'Add a home to buy', rent: 'Add a home to rent', car: 'Add a car' },
};
