import { requestMultiple, RESULTS, type Permission } from 'react-native-permissions';

export type PermissionOutcome = 'granted' | 'denied' | 'unavailable';

/** Prompts if the user has not yet decided. One granted permission is enough. */
export async function requestAnyPermission(permissions: Permission[]): Promise<PermissionOutcome> {
  const statuses = Object.values(await requestMultiple(permissions));
  if (statuses.includes(RESULTS.GRANTED)) return 'granted';
  return statuses.every(status => status === RESULTS.UNAVAILABLE) ? 'unavailable' : 'denied';
}
