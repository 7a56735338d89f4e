import { createSelector } from '@reduxjs/toolkit';

import { listBrandOptions } from '../../domain/forms/seriesOptions';
import { getActiveRecords } from '../../domain/records/workspaceRecords';
import type { RootState } from '../types';
import { selectRecords } from './recordSelectors';

export const selectBrandOptions = createSelector(
  [(state: RootState) => selectRecords(state).carModel],
  carModels => listBrandOptions(getActiveRecords(carModels)),
);

export const selectSeriesOptions = createSelector([selectBrandOptions], brands =>
  brands.flatMap(brand => brand.series),
);
