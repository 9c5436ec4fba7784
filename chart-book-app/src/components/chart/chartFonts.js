import leland from '@vexflow-fonts/leland/leland.otf';
import museJazzText from '@vexflow-fonts/musejazztext/musejazztext.otf';
import { HAND_FONT, SIGN_FONT } from '../../music/chart/layout/glyphs.js';

export const CHART_FONTS = { [HAND_FONT]: museJazzText, [SIGN_FONT]: leland };

/** The fonts in base64 by family, as the print page takes them. */
export const loadPrintFonts = async ({ fonts }) => ({
  [HAND_FONT]: await fonts.readBase64(museJazzText),
  [SIGN_FONT]: await fonts.readBase64(leland),
});
