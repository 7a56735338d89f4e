export class PurchaseCancelledError extends Error {}
