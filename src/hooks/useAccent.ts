import mapValues from 'lodash/mapValues';
import { createContext, useContext } from 'react';

import type { Mode } from '../../common/records/enums';
import { accentColors, createTint, type Tint } from '../constants/theme';
import { useAppSelector } from './storeHooks';

const ACCENT_TINTS = mapValues(accentColors, createTint);

/** The mode whose accent the components below use. `Screen` provides it. */
export const ModeContext = createContext<Mode>('buy');

/** The accent of `mode`, or else of the enclosing screen's mode. */
export function useAccent(mode?: Mode): Tint {
  const screenMode = useContext(ModeContext);
  return ACCENT_TINTS[useAppSelector(state => state.settings.accentColours[mode ?? screenMode])];
}
