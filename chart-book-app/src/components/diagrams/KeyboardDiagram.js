import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/look.js';
import { mod12 } from '../../music/theory/pitches.js';
import DiagramLabel from './DiagramLabel.js';
import { countUp, dotsPath } from './drawing.js';

const BLACK = [1, 3, 6, 8, 10];
const FEWEST_SEMITONES = 14;
const BLACK_LENGTH = 0.6;

const isBlack = (pitch) => BLACK.includes(mod12(pitch));

/** Whole groups of two and three black keys, since those are what a player finds a note by. */
function pitchesAround(marks) {
  const startsGroup = (pitch) => !isBlack(pitch) && !isBlack(pitch - 1);
  let [low, high] = [marks[0].pitch, marks.at(-1).pitch];
  while (!startsGroup(low)) low--;
  while (!startsGroup(high + 1) || high - low < FEWEST_SEMITONES) high++;
  return countUp(low, high);
}

/**
 * A stretch of keyboard. Each of the rising `marks` is `{pitch, color, label, hasDot?}`. Labels of
 * black keys go above it and the others below, so that neighbours never collide.
 */
export default function KeyboardDiagram({ marks, width, height }) {
  const pitches = pitchesAround(marks);
  const whites = pitches.filter((pitch) => !isBlack(pitch));
  const keyWidth = width / whites.length;
  const labelSize = keyWidth < 11 ? 10 : 12;
  const top = labelSize + 2;
  const length = height - 2 * top;

  const centreOf = (pitch) =>
    keyWidth * (isBlack(pitch) ? whites.indexOf(pitch + 1) : whites.indexOf(pitch) + 0.5);
  const lengthOf = (pitch) => length * (isBlack(pitch) ? BLACK_LENGTH : 1);
  const outline = (pitch) => {
    const across = keyWidth * (isBlack(pitch) ? 0.7 : 1);
    return `M${centreOf(pitch) - across / 2} ${top}h${across}v${lengthOf(pitch)}h${-across}z`;
  };
  const layer = (keys, fill) => [
    <Path key={fill} d={keys.map(outline).join('')} fill={fill} stroke={colors.page} />,
    ...marks
      .filter(({ pitch }) => keys.includes(pitch))
      .map(({ pitch, color }) => (
        <Path key={pitch} d={outline(pitch)} fill={color} stroke={colors.page} />
      )),
  ];
  const dots = marks
    .filter(({ hasDot }) => hasDot)
    .map(({ pitch }) => ({ x: centreOf(pitch), y: top + lengthOf(pitch) - keyWidth / 2 }));

  return (
    <Svg width={width} height={height}>
      {layer(whites, colors.text)}
      {layer(pitches.filter(isBlack), colors.page)}
      <Path d={dotsPath(dots, keyWidth / 5)} fill={colors.page} />
      {marks.map(({ pitch, color, label }) => (
        <DiagramLabel
          key={pitch}
          x={centreOf(pitch)}
          y={isBlack(pitch) ? top / 2 : height - top / 2}
          size={labelSize}
          color={color}
        >
          {label}
        </DiagramLabel>
      ))}
    </Svg>
  );
}
