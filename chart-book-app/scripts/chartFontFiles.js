import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

const readBase64 = (path) => readFileSync(resolve(path), 'base64');

/** The chart's fonts under Node, in base64 by family, as the print page takes them. */
export const readChartFonts = () => ({
  MuseJazzText: readBase64('@vexflow-fonts/musejazztext/musejazztext.otf'),
  Leland: readBase64('@vexflow-fonts/leland/leland.otf'),
});
