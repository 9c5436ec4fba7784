import { render, screen } from '@testing-library/react-native';
import FretDiagram from '../../src/components/diagrams/FretDiagram.js';
import KeyboardDiagram from '../../src/components/diagrams/KeyboardDiagram.js';
import NeckDiagram from '../../src/components/diagrams/NeckDiagram.js';
import { readChord } from '../../src/music/theory/chords.js';
import { shapesFor } from '../../src/music/theory/shapes.js';
import { TUNINGS } from '../../src/music/theory/shapes/neck.js';
import { Wiring } from '../../src/stores/hooks.js';
import { openTestBook } from '../fakes/book.js';

const SIZE = { width: 300, height: 120 };
const MARKS = [
  { pitch: 0, color: 'gold', label: 'C', hasDot: true },
  { pitch: 10, color: 'teal', label: 'B♭' },
];

// The native parsers reject a path that does not start with a move or that contains NaN.
const VALID_PATH = /^M[MmlHhVvaz\d .e-]+$/;

async function renderDiagrams() {
  const { services, stores } = await openTestBook();
  const [barreShape] = shapesFor(readChord('Ab'), 'guitar');
  const [openStringShape] = shapesFor(readChord('Am7'), 'ukulele');
  render(
    <Wiring value={{ services, stores }}>
      <FretDiagram shape={barreShape} color="white" {...SIZE} />
      <FretDiagram shape={openStringShape} color="white" {...SIZE} />
      <KeyboardDiagram marks={MARKS} {...SIZE} />
      <NeckDiagram marks={MARKS} tuning={TUNINGS.guitar} width={SIZE.width} />
    </Wiring>
  );
}

test('every native path has non-empty, well-formed data', async () => {
  await renderDiagrams();
  for (const { props } of screen.UNSAFE_getAllByType('RNSVGPath')) {
    expect(props.d).toMatch(VALID_PATH);
  }
});

test('labels use the System font, since iOS has no generic font families', async () => {
  await renderDiagrams();
  const families = screen
    .UNSAFE_getAllByType('RNSVGText')
    .map(({ props }) => props.font.fontFamily);
  expect(new Set(families)).toEqual(new Set(['System']));
});
