import { useContext } from 'react';

import type { HomeMode } from '../../../common/records/enums';
import { ModeContext } from '../useAccent';

/** The enclosing screen's mode, for a route that only homes have, so that it keeps the accent. */
export function useHomeMode(): HomeMode {
  return useContext(ModeContext) === 'rent' ? 'rent' : 'buy';
}
