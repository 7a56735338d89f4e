import { combineReducers } from '@reduxjs/toolkit';

import { accountReducer } from './account/accountSlice';
import { commuteReducer } from './commute/commuteSlice';
import { connectivityReducer } from './connectivitySlice';
import { photosReducer } from './photos/photosSlice';
import { recordsReducer } from './records/recordsReducer';
import { settingsReducer } from './settings/settingsSlice';
import { syncReducer } from './sync/syncSlice';
import { workspacesReducer } from './workspaces/workspacesSlice';

export const rootReducer = combineReducers({
  account: accountReducer,
  commute: commuteReducer,
  connectivity: connectivityReducer,
  photos: photosReducer,
  records: recordsReducer,
  settings: settingsReducer,
  sync: syncReducer,
  workspaces: workspacesReducer,
});
