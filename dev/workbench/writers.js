import { soundsFor } from '../../chart-book-app/src/music/band/styles.js';
import { hasChords, transposeSong } from '../../chart-book-app/src/music/chart/song.js';
import { LIMITS } from '../../chart-book-app/src/music/limits.js';
import { UsageError } from './options.js';

const load = (path) => import(`../../chart-book-app/${path}.js`);
const loadFormat = (name) => load(`src/music/formats/${name}`);

function checkPlayable(song) {
  if (!hasChords(song)) throw new UsageError(`"${song.title}" has no chords to play.`);
}

async function renderBand(song, options) {
  checkPlayable(song);
  const [{ performanceSeconds }, { bandSource }, { loadRenderer }] = await Promise.all(
    ['src/music/band/perform', 'src/music/sound/bandSource', 'scripts/loadRenderer'].map(load)
  );
  if (performanceSeconds(song, options) > LIMITS.audioExportSeconds) {
    throw new UsageError(
      `An audio export can last up to ${LIMITS.audioExportSeconds / 3600} hours.`
    );
  }
  return bandSource(await loadRenderer(Object.values(soundsFor(options))), song, options);
}

async function renderPrintPage(song, { key, ...settings }) {
  const [{ writePrintPage }, { readChartFonts }, { createTranslator }] = await Promise.all(
    ['src/music/formats/printPage', 'scripts/chartFontFiles', 'src/utils/translator'].map(load)
  );
  return writePrintPage({
    title: song.title,
    items: [{ song, settings, soundingKey: key }],
    fonts: readChartFonts(),
    t: createTranslator().t,
  });
}

/** By file ending. Each takes a song and the options of `perform`, and gives what `writeFile` takes. */
export const WRITERS = {
  async '.mid'(song, options) {
    checkPlayable(song);
    return (await loadFormat('midi')).writeMidi(song, options);
  },
  '.wav': async (song, options) =>
    (await loadFormat('audioFile')).writeWav(await renderBand(song, options), {}),
  '.m4a': async (song, options) =>
    (await loadFormat('audioFile')).writeM4a(await renderBand(song, options), {
      title: song.title,
    }),
  '.musicxml': async (song, { key }) => (await loadFormat('musicXml')).writeMusicXml(song, { key }),
  '.html': renderPrintPage,
  async '.irealb'(song, { key }) {
    const { writeForumLink, writeForumSong } = await loadFormat('forumLinkWriter');
    return `${writeForumLink([writeForumSong({ song: transposeSong(song, key) })])}\n`;
  },
  '.txt': async (song, { key }) =>
    `${(await loadFormat('record')).writeRecord(transposeSong(song, key))}\n`,
};
