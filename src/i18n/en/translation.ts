import { account } from './account';
import { common, errors, issues, modes, units } from './common';
import { community } from './community';
import { commute } from './commute';
import { compare } from './compare';
import { costs } from './costs';
import { csv } from './csv';
import { detail } from './detail';
import { editor } from './editor';
import { fields, options } from './fields';
import { list } from './list';
import { photos } from './photos';
import { scoring } from './scoring';
import { settings } from './settings';
import { sync } from './sync';
import { textImport } from './textImport';

export const en = {
  account,
  common,
  community,
  commute,
  compare,
  costs,
  csv,
  detail,
  editor,
  errors,
  fields,
  issues,
  list,
  modes,
  options,
  photos,
  scoring,
  settings,
  sync,
  textImport,
  units,
};
