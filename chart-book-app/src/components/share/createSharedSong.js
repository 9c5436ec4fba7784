/** The chart as the sender plays it: in their style, tempo and repeats, with their chosen key. */
export function createSharedSong({ song, settings, soundingKey }) {
  const { lockedStyleId, styleId, tempo, repeats } = settings;
  return {
    song: { ...song, styleId: lockedStyleId ?? styleId, tempo, repeats },
    chosenKey: soundingKey === song.key ? undefined : soundingKey,
  };
}
