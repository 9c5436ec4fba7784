import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/look.js';
import { spokenChord } from '../chart/spokenChord.js';
import CardFrame from './CardFrame.js';
import FretDiagram from './FretDiagram.js';
import KeyboardDiagram from './KeyboardDiagram.js';
import { spokenShape } from './wording.js';

const getKeyMarks = ({ keys, fingers, leftHandKeys = 0 }, color) =>
  keys.map((pitch, index) => ({
    pitch,
    label: fingers[index],
    color: index < leftHandKeys ? colors.gold : color,
    hasDot: true,
  }));

/** One way to play `chord`. The remaining props are those of CardFrame. */
export default function ShapeCard({ chord, shape, instrument, layout, sounding, ...frameProps }) {
  const { t } = useTranslation();
  const label = t('learn.spoken.shape', {
    chord: spokenChord(chord, t),
    instrument: t(`learn.instruments.${instrument}`),
    shape: spokenShape(shape, chord, t),
  });
  return (
    <CardFrame chord={chord} layout={layout} label={label} sounding={sounding} {...frameProps}>
      {shape.keys ? (
        <KeyboardDiagram
          marks={getKeyMarks(shape, sounding ? colors.teal : colors.violetText)}
          {...layout.content}
        />
      ) : (
        <FretDiagram
          shape={shape}
          color={sounding ? colors.teal : colors.text}
          {...layout.content}
        />
      )}
    </CardFrame>
  );
}
