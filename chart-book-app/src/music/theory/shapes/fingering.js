import { HAND_FRETS, pressedRange } from './neck.js';

const FINGERS = [1, 2, 3, 4];

function barresOf(frets, fingers) {
  return FINGERS.map((finger) => [fingers.indexOf(finger), fingers.lastIndexOf(finger)])
    .filter(([from, to]) => from < to)
    .map(([from, to]) => ({ fret: frets[from], from, to }));
}

/** The pressed strings from the nut upward, and along one fret from the bass side. */
export const pressedStrings = (frets) =>
  frets
    .map((_, string) => string)
    .filter((string) => frets[string] > 0)
    .sort((a, b) => frets[a] - frets[b] || a - b);

/** The shape with these fingers, or null if no hand could hold it so. */
export function heldWith(frets, suggested) {
  const fingers = frets.map((fret, string) => (fret > 0 ? suggested[string] : 0));
  const pressed = pressedStrings(frets);
  const { lowest, highest } = pressedRange(frets);
  const barres = barresOf(frets, fingers);
  const isInOrder = (string) =>
    FINGERS.includes(fingers[string]) &&
    pressed.every((other) => frets[other] >= frets[string] || fingers[other] < fingers[string]);
  const liesFlat = ({ fret, from, to }) => frets.slice(from, to).every((under) => under >= fret);
  if (highest - lowest >= HAND_FRETS || !pressed.every(isInOrder) || !barres.every(liesFlat)) {
    return null;
  }
  return barres.length ? { frets, fingers, barres } : { frets, fingers };
}

/** One finger to a fret where that leaves enough fingers, after `barred` went to the index. */
function dealFingers(frets, barred) {
  const { lowest } = pressedRange(frets);
  const fingers = frets.map((_, string) => (barred.includes(string) ? 1 : 0));
  const waiting = pressedStrings(frets).filter((string) => !barred.includes(string));
  let finger = barred.length ? 1 : 0;
  waiting.forEach((string, place) => {
    const lastFree = FINGERS.length - (waiting.length - 1 - place);
    finger = Math.max(finger + 1, Math.min(frets[string] - lowest + 1, lastFree));
    fingers[string] = finger;
  });
  return fingers;
}

/** Works out a fingering, with a barre where it saves fingers. Null if there is none. */
export function fingered(frets) {
  const pressed = pressedStrings(frets);
  const onLowest = pressed.filter((string) => frets[string] === frets[pressed[0]]);
  const wantsBarre =
    pressed.length > 4 || (pressed.length > 3 && onLowest.includes(frets.length - 1));
  const canBarre = onLowest.length > 1 && !frets.slice(onLowest[0]).includes(0);
  return (
    (wantsBarre && canBarre && heldWith(frets, dealFingers(frets, onLowest))) ||
    heldWith(frets, dealFingers(frets, []))
  );
}
