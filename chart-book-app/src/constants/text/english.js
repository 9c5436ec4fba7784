import backup from './backup.js';
import chart from './chart.js';
import common from './common.js';
import editor from './editor.js';
import exporting from './exporting.js';
import importing from './importing.js';
import learn from './learn.js';
import library from './library.js';
import player from './player.js';
import playlists from './playlists.js';
import settings from './settings.js';
import share from './share.js';
import takes from './takes.js';

export default {
  backup,
  chart,
  common,
  editor,
  exporting,
  importing,
  learn,
  library,
  player,
  playlists,
  settings,
  share,
  takes,
};
