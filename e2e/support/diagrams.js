const STRING_STATE = /muted|open|fret (\d+)/g;

export const ALL_PACKS = ['guitar-chords', 'piano-chords', 'scales', 'jazz-styles'];

/** A card's label in tablature: "C, Ukulele: open, open, open, fret 3 finger 3" is "C 0003". */
function formatTablature(label) {
  const frets = [...label.matchAll(STRING_STATE)].map(
    ([state, fret]) => fret ?? (state === 'muted' ? 'x' : '0')
  );
  return `${label.split(',')[0]} ${frets.join('')}`;
}

/** The cards in the group labelled `groupName`. The default is the strip on the Chart screen. */
export const getCards = (page, groupName = 'Chord diagrams') =>
  page.getByLabel(groupName, { exact: true }).locator('[role=radio], [role=button]');

export async function readTablatures(cards) {
  const labels = await cards.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel));
  return labels.map(formatTablature);
}
