import leland from '@vexflow-fonts/leland/leland.otf';
import museJazzText from '@vexflow-fonts/musejazztext/musejazztext.otf';
import { HAND_FONT, SIGN_FONT } from '../../music/chart/layout/glyphs.js';

export const CHART_FONTS = { [HAND_FONT]: museJazzText, [SIGN_FONT]: leland };
