// For each playback style of the forum format, the ids of the styles that it is nearest to.
const STYLE_IDS_BY_PLAYBACK_STYLE = {
  'Jazz-Slow Swing': ['slow-swing'],
  'Jazz-Medium Swing': ['medium-swing', 'jazz-waltz', 'five-four-swing', 'organ-trio'],
  'Jazz-Medium Up Swing': ['medium-up-swing', 'modal-swing'],
  'Jazz-Up Tempo Swing': ['up-tempo-swing'],
  'Jazz-Swing Two/Four': ['two-feel-swing'],
  'Jazz-Guitar Trio': ['four-to-the-bar'],
  'Jazz-Trad Jazz': ['trad-jazz', 'stride'],
  'Jazz-Ballad Swing': ['jazz-ballad'],
  'Jazz-Ballad Even': ['even-ballad'],
  'Jazz-Ballad Double Time Feel': ['double-time-ballad'],
  'Jazz-Gypsy Jazz': ['gypsy-swing', 'gypsy-waltz'],
  'Jazz-Blue Note': ['hard-bop-shuffle'],
  'Jazz-Even 8ths': ['even-eighths-jazz'],
  'Jazz-Latin': ['calypso'],
  'Jazz-Latin/Swing': ['latin-and-swing'],
  'Jazz-Second Line': ['new-orleans-funk'],
  'Jazz-Afro 12/8': ['afro-cuban-12-8'],
  'Jazz-Bossa Nova': ['bossa-nova'],
  'Latin-Brazil: Bossa Acoustic': ['slow-bossa', 'gypsy-bossa'],
  'Latin-Brazil: Samba': ['samba', 'baiao'],
  'Latin-Cuba: Son Montuno 2–3': ['son-montuno'],
  'Latin-Cuba: Cha Cha Cha': ['cha-cha-cha'],
  'Latin-Cuba: Bolero': ['bolero'],
  'Latin-Argentina: Tango': ['tango'],
  'Pop-Bluegrass': ['bluegrass', 'bluegrass-waltz'],
  'Pop-Country': ['country-two-beat', 'train-beat', 'country-waltz', 'folk-strum', 'folk-jig'],
  'Pop-Shuffle': ['blues-shuffle', 'country-shuffle'],
  'Pop-Rock': ['straight-rock', 'pop-rock', 'rock-and-roll'],
  'Pop-Slow Rock': ['pop-ballad', 'half-time-rock'],
  'Pop-Rock 12/8': ['12-8-ballad', 'slow-blues'],
  'Pop-Disco': ['disco'],
  'Pop-Funk': ['classic-funk'],
  'Pop-Soul': ['sixties-soul'],
  'Pop-RnB': ['neo-soul'],
  'Pop-Reggae': ['one-drop', 'steppers', 'ska'],
};

const PLAYBACK_STYLE_BY_ID = new Map(
  Object.entries(STYLE_IDS_BY_PLAYBACK_STYLE).flatMap(([name, ids]) => ids.map((id) => [id, name]))
);

/** Empty for an unknown `styleId`: the receiving app then selects a style from the printed label. */
export const getPlaybackStyle = (styleId) => PLAYBACK_STYLE_BY_ID.get(styleId) ?? '';
