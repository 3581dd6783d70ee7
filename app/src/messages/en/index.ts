// English, one file per area. A plural has a key per form (`_one`, `_other`), chosen by `count`.
import { common } from './common';
import { community } from './community';
import { failures } from './failures';
import { home } from './home';
import { library } from './library';
import { player } from './player';
import { reader } from './reader';
import { search } from './search';
import { settings } from './settings';
import { study } from './study';

export const en = {
  common,
  community,
  failures,
  home,
  library,
  player,
  reader,
  search,
  settings,
  study,
} as const;
