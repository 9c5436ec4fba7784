import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/look.js';
import { HAND_FRETS, MUTED, pressedRange } from '../../music/theory/shapes/neck.js';
import { usePreferences } from '../../stores/hooks.js';
import DiagramLabel from './DiagramLabel.js';
import { countUp, dotsPath } from './drawing.js';
import OptionalPath from './OptionalPath.js';

const VIEW_BOX = '0 0 104 90';
const CENTRE = 57;
const NUT_Y = 14;
const FRET_GAP = 18.5;
const STRING_GAPS = { 4: 20, 6: 14.5 };

const crossPath = ({ x }) => `M${x - 3} 3l6 6m0 -6l-6 6`;

/** A chord box: strings upright, the nut or a fret number at the top, and fingers in the dots. */
export default function FretDiagram({ shape, width, height, color }) {
  const { frets, fingers, barres = [] } = shape;
  const leftHanded = usePreferences((state) => state.leftHanded);
  const { lowest, highest } = pressedRange(frets);
  const topFret = highest <= HAND_FRETS ? 1 : lowest;
  const gap = STRING_GAPS[frets.length];
  const radius = Math.min(8, gap / 2 - 0.4);
  const halfWidth = (gap * (frets.length - 1)) / 2;

  const xOf = (string) => CENTRE + (string * gap - halfWidth) * (leftHanded ? -1 : 1);
  const yOf = (fret) => NUT_Y + (fret - topFret + 0.5) * FRET_GAP;
  const fretLine = (line) => `M${CENTRE - halfWidth} ${NUT_Y + line * FRET_GAP}h${2 * halfWidth}`;
  const stringLine = ({ x }) => `M${x} ${NUT_Y}v${HAND_FRETS * FRET_GAP}`;
  const barreLine = ({ fret, from, to }) => `M${xOf(from)} ${yOf(fret)}H${xOf(to)}`;

  const stops = frets.map((fret, at) => ({ fret, finger: fingers[at], x: xOf(at), y: yOf(fret) }));
  const barred = barres.map(({ from, to }) => ({ ...stops[from], x: xOf((from + to) / 2) }));
  const dots = stops.filter(({ finger }) => finger && !barred.some((bar) => bar.finger === finger));
  const rings = stops.filter(({ fret }) => fret === 0).map(({ x }) => ({ x, y: 6 }));
  const crosses = stops.filter(({ fret }) => fret === MUTED);

  return (
    <Svg width={width} height={height} viewBox={VIEW_BOX}>
      <Path
        d={[...countUp(0, HAND_FRETS).map(fretLine), ...stops.map(stringLine)].join('')}
        stroke={colors.hintText}
      />
      {topFret === 1 ? (
        <Path d={fretLine(0)} stroke={colors.text} strokeWidth={3} strokeLinecap="round" />
      ) : (
        <DiagramLabel x={7.5} y={yOf(topFret)} size={topFret > 9 ? 11 : 13} color={colors.gold}>
          {topFret}
        </DiagramLabel>
      )}
      <OptionalPath
        d={dotsPath(rings, 3.2) + crosses.map(crossPath).join('')}
        fill="none"
        stroke={colors.secondaryText}
        strokeWidth={1.3}
      />
      <OptionalPath
        d={barres.map(barreLine).join('')}
        stroke={color}
        strokeWidth={12}
        strokeLinecap="round"
      />
      <OptionalPath d={dotsPath(dots, radius)} fill={color} />
      {[...barred, ...dots].map(({ finger, x, y }) => (
        <DiagramLabel key={finger} x={x} y={y} size={11.5} color={colors.page}>
          {finger}
        </DiagramLabel>
      ))}
    </Svg>
  );
}
