import { STYLES } from '../../chart-book-app/src/music/band/styles.js';

export function run() {
  const headers = STYLES.map(({ id, name, genre, timeSig, addonId }) => ({
    id,
    name,
    genre,
    time: timeSig,
    addonId,
  }));
  console.log(JSON.stringify(headers));
}
