import { syncErrors } from './syncErrors';

export const sync = { errors: syncErrors };
