const CHART = ['Test Tune'];
const PLAYER = [...CHART, 'Show player controls'];
const EDITOR = [...CHART, 'Edit'];

/**
 * Every screen and main sheet as `[name, labels to press from the Library, expected label]`. The
 * paths assume one stored song, "Test Tune", in a playlist named "Set".
 */
export const SCREEN_PATHS = [
  ['Library', [], 'Test Tune'],
  ['Library selection', ['Select songs', 'Test Tune', 'Add to playlist'], 'New playlist'],
  ['Playlists', ['Playlists'], 'New playlist'],
  ['Playlist', ['Playlists', 'Set'], 'Add songs'],
  ['stage', ['Playlists', 'Set', 'On stage'], 'Leave full screen'],
  ['Exercises', ['Exercises'], 'Ukulele'],
  ['Chord Lookup', ['Chords'], 'Chord symbol'],
  ['Settings', ['Settings'], 'Paper chart'],
  ['Add-ons', ['Settings', 'Add-ons'], /^Unlock/],
  ['Backup', ['Settings', 'Recordings and files'], /file/],
  ['Account', ['Settings', 'Sign in'], 'Password'],
  ['Credits', ['Settings', 'Credits'], 'Back'],
  ['Import', ['Import'], 'Open a file'],
  ['Chart', [...CHART, 'Diagrams', 'Scales'], /^Bar 1: F seven/],
  ['Transpose', [...CHART, 'Transpose'], 'Numbers'],
  ['Share', [...CHART, 'Share'], 'Copy forum link'],
  ['Player', PLAYER, 'Count-in'],
  ['Style', [...PLAYER, 'Style: Medium Swing'], 'Preview Medium Swing'],
  ['Practice', [...PLAYER, 'Practice'], 'Up a fourth'],
  ['Recordings', [...PLAYER, 'Recordings'], 'Back to the chart'],
  ['Editor', [...EDITOR, 'Marks', 'Bars', 'Text', 'Chord'], 'Next bar'],
  ['Song details', [...EDITOR, 'Song details'], 'Composer'],
];
