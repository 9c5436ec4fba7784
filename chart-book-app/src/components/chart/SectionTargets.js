import { useTranslation } from 'react-i18next';
import { TOUCH_TARGET } from '../../constants/look.js';
import { sectionName } from '../../music/chart/layout/directions.js';
import Touchable from '../common/Touchable.js';
import { onBox } from './boxes.js';

/** Makes a button of each section label in a row. */
export default function SectionTargets({ row, measures, onPress }) {
  const { t } = useTranslation();
  const labels = row.engrave().marks.filter((mark) => mark.ink === 'section');
  return labels.map((label) => {
    const width = Math.max(TOUCH_TARGET, label.width);
    // The target extends into the left margin, so that it covers little of the adjacent bars.
    const x = row.x + Math.max(0, label.x + label.width - width);
    const y = Math.max(0, row.y + label.y + (label.height - TOUCH_TARGET) / 2);
    const name = sectionName(measures[label.measure].sectionLabel, t);
    return (
      <Touchable
        key={label.measure}
        label={t('chart.loop.section', { name, bar: label.measure + 1 })}
        onPress={() => onPress(label.measure)}
        style={onBox({ x, y, width, height: TOUCH_TARGET })}
      />
    );
  });
}
