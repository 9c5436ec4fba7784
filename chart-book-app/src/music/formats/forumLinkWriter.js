import { styleById } from '../band/styles.js';
import { writeForumChart } from './forumChartWriter.js';
import { keyNumber, storedTitle, writeComposerField } from './forumNames.js';
import { packChart } from './forumPacking.js';
import { getPlaybackStyle } from './forumStyles.js';
import { sanitizeField } from './forumTextWriter.js';
import { percentEncode } from './linkEncoding.js';

/**
 * @typedef {object} ForumSong
 * @property {string} title
 * @property {string} text The song's ten fields, not yet percent-encoded.
 * @property {('beats'|'characters'|'endings'|'length'|'sections')[]} losses The kinds of detail
 *   that the forum format cannot represent.
 */

/** @returns {ForumSong} */
export function writeForumSong({ song, chosenKey }) {
  const { chart, losses } = writeForumChart(song);
  const fields = [
    sanitizeField(storedTitle(song.title), losses),
    sanitizeField(writeComposerField(song.composer), losses),
    '',
    sanitizeField(song.styleLabel || styleById(song.styleId).name, losses),
    song.key,
    chosenKey ? keyNumber(chosenKey) : '',
    packChart(chart),
    getPlaybackStyle(song.styleId),
    song.tempo,
    song.repeats,
  ];
  return { title: song.title, text: fields.join('='), losses: [...losses] };
}

/**
 * @param {ForumSong[]} forumSongs
 * @param {string} [playlistName] Required for several songs: readers take the last part as a name.
 */
export function writeForumLink(forumSongs, playlistName) {
  const parts = forumSongs.map(({ text }) => text);
  if (playlistName) parts.push(sanitizeField(playlistName, new Set()));
  return `irealb://${percentEncode(parts.join('==='), /[!'()~]/g)}`;
}
