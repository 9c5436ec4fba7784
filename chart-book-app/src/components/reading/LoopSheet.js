import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sectionName } from '../../music/chart/layout/directions.js';
import { labelledSections } from '../../music/chart/sections.js';
import Button from '../common/Button.js';
import ChipGroup from '../common/ChipGroup.js';
import Rows from '../common/Rows.js';
import Sheet from '../common/Sheet.js';
import { barNumbersOf, isSameSpan } from '../chart/spans.js';
import StepperRow from '../player/StepperRow.js';

const USUAL_LENGTH = 4;

/** Sets a loop without dragging: by section, or by its first and last bar. */
export default function LoopSheet({ song, fromMeasure = 0, onLoop, onClose }) {
  const { t } = useTranslation();
  const range = { min: 1, max: song.measures.length };
  const [span, setSpan] = useState({
    startMeasure: fromMeasure,
    endMeasure: Math.min(fromMeasure + USUAL_LENGTH, range.max) - 1,
  });
  const bars = barNumbersOf(span);
  const setBars = (first, last) => setSpan({ startMeasure: first - 1, endMeasure: last - 1 });
  const sections = labelledSections(song);

  function handleLoop() {
    onLoop(span);
    onClose();
  }

  return (
    <Sheet
      title={t('chart.loop.title')}
      subtitle={t('chart.loop.hint')}
      footer={<Button label={t('chart.loop.set', bars)} onPress={handleLoop} />}
      onClose={onClose}
    >
      <Rows>
        <StepperRow
          label={t('chart.loop.first')}
          value={bars.first}
          range={range}
          onChange={(first) => setBars(first, Math.max(first, bars.last))}
        />
        <StepperRow
          label={t('chart.loop.last')}
          value={bars.last}
          range={range}
          onChange={(last) => setBars(Math.min(last, bars.first), last)}
        />
      </Rows>
      {sections.length > 0 && (
        <ChipGroup
          label={t('chart.loop.sections')}
          options={sections.map((section, place) => ({
            value: place,
            label: t('chart.loop.sectionBars', {
              name: sectionName(section.label, t),
              ...barNumbersOf(section.span),
            }),
          }))}
          value={sections.findIndex((section) => isSameSpan(section.span, span))}
          onChange={(place) => setSpan(sections[place].span)}
        />
      )}
    </Sheet>
  );
}
