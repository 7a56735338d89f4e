export { createFakeBilling as createPreviewBilling } from '../FakeBilling';
