import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/look.js';
import { mod12 } from '../../music/theory/pitches.js';
import { usePreferences } from '../../stores/hooks.js';
import DiagramLabel from './DiagramLabel.js';
import { countUp, dotsPath } from './drawing.js';

const LAST_FRET = 12;
const INLAID_FRETS = [3, 5, 7, 9, 12];
const NUMBERS_HEIGHT = 16;

/**
 * The neck up to the octave, as its player sees it, with each of `marks` wherever it lies. A mark
 * is `{pitch, color, label, hasDot?}`, and is filled if it has a dot.
 */
export default function NeckDiagram({ marks, tuning, width }) {
  const leftHanded = usePreferences((state) => state.leftHanded);
  const frets = countUp(0, LAST_FRET);
  const fretGap = width / frets.length;
  const stringGap = Math.min(fretGap, 26);
  const radius = stringGap / 2 - 1;
  const bottom = stringGap * tuning.length;

  const xAt = (place) => (leftHanded ? width - place * fretGap : place * fretGap);
  const yOf = (string) => bottom - (string + 0.5) * stringGap;
  const wire = (fret) => `M${xAt(fret + 1)} ${yOf(0)}V${yOf(tuning.length - 1)}`;
  const stringLine = (_, string) => `M${xAt(1)} ${yOf(string)}H${xAt(frets.length)}`;
  const findPositions = ({ pitch }) =>
    tuning.flatMap((open, string) =>
      frets
        .filter((fret) => mod12(open + fret - pitch) === 0)
        .map((fret) => ({ x: xAt(fret + 0.5), y: yOf(string) }))
    );

  return (
    <Svg width={width} height={bottom + NUMBERS_HEIGHT}>
      <Path d={[...frets.map(wire), ...tuning.map(stringLine)].join('')} stroke={colors.hintText} />
      <Path d={wire(0)} stroke={colors.text} strokeWidth={3} />
      {marks.flatMap((mark, markIndex) => {
        const { label, color, hasDot } = mark;
        const [fill, labelColor] = hasDot ? [color, colors.page] : [colors.page, colors.text];
        const positions = findPositions(mark);
        // Keyed by index, so that another scale updates these elements instead of remounting them.
        return [
          <Path key={markIndex} d={dotsPath(positions, radius)} fill={fill} stroke={color} />,
          ...positions.map((position, index) => (
            <DiagramLabel
              key={`${markIndex}.${index}`}
              {...position}
              size={radius * 1.05}
              color={labelColor}
            >
              {label}
            </DiagramLabel>
          )),
        ];
      })}
      {INLAID_FRETS.map((fret) => (
        <DiagramLabel
          key={fret}
          x={xAt(fret + 0.5)}
          y={bottom + NUMBERS_HEIGHT / 2}
          size={11}
          color={colors.secondaryText}
        >
          {fret}
        </DiagramLabel>
      ))}
    </Svg>
  );
}
