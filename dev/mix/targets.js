/** The integrated loudness of every style at the default volumes. */
const MIX_LUFS = -16.5;

// Each balance gives a role's loudness in LU relative to the bass.
const JAZZ = { comp: -1, drums: -6 };
const BRUSHED_BALLAD = { comp: 0.5, drums: -10 };
const STRING_BAND = { comp: 0, extra: -3.5, drums: -7.5 };

const BALANCE_BY_GENRE = {
  Swing: JAZZ,
  'Extra Jazz': JAZZ,
  Ballad: { comp: 0.5, drums: -4 },
  'Gypsy Jazz': STRING_BAND,
  Bluegrass: STRING_BAND,
  Blues: { comp: -1.5, extra: -5, drums: -2.5 },
  'Country and Folk': { comp: -0.5, extra: -3.5, drums: -5 },
  'Rock and Pop': { comp: 0, extra: -5, drums: -1 },
  'Funk and Soul': { comp: -2.5, extra: -4, drums: -1.5 },
  Reggae: { comp: -4.5, extra: -8, drums: -4 },
  Brazilian: { comp: -0.5, drums: -3 },
  Latin: { comp: -0.5, extra: -3, drums: -2.5 },
};

/** For the styles whose instrumentation differs from the rest of their genre. */
const BALANCE_BY_STYLE = {
  'four-to-the-bar': { comp: -1.5, drums: -8.5 },
  'two-feel-swing': { comp: -1, drums: -7.5 },
  'jazz-ballad': BRUSHED_BALLAD,
  'even-ballad': BRUSHED_BALLAD,
  'double-time-ballad': { comp: -1, drums: -9 },
  stride: { comp: 3, drums: -6.5 },
  'train-beat': { comp: -2, drums: -3 },
  disco: { comp: -3.5, extra: -5.5, drums: -1 },
  'bossa-nova': { comp: -0.5, drums: -7 },
  'slow-bossa': { comp: 0, drums: -9 },
  bolero: { comp: 0, drums: -7.5 },
  tango: { comp: 0.5, extra: -1.5, drums: -11 },
};

/** The loudness that `role` must have on its own for the whole of `style` to reach MIX_LUFS. */
export function getTargetLufs(style, role) {
  const balance = { bass: 0, ...(BALANCE_BY_STYLE[style.id] ?? BALANCE_BY_GENRE[style.genre]) };
  let totalPower = 0;
  for (const styleRole of Object.keys(style.instruments)) {
    if (!(styleRole in balance))
      throw new Error(`No balance for role ${styleRole} of style ${style.id}`);
    totalPower += 10 ** (balance[styleRole] / 10);
  }
  return MIX_LUFS + balance[role] - 10 * Math.log10(totalPower);
}
