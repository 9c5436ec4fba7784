import { useTranslation } from 'react-i18next';
import { updateMeasure, getCursorMeasure, getCursorTimeSig } from '../../music/chart/edit/draft.js';
import { setMeter } from '../../music/chart/edit/measures.js';
import { jumpWords } from '../../music/formats/tokens.js';
import { useEditor } from '../../stores/hooks.js';
import Button from '../common/Button.js';
import Sheet from '../common/Sheet.js';
import Stepper from '../common/Stepper.js';
import Tile from '../common/Tile.js';
import TileGrid from '../common/TileGrid.js';
import MeterGrid from './MeterGrid.js';

const JUMPS = ['coda', 'fine', 1, 2, 3].flatMap((to) =>
  ['start', 'segno'].map((from) => ({ from, to }))
);
const REPEAT_COUNT_RANGE = { min: 2, max: 99 };

/** Chooses the value of the measure's `timeSig`, `jump` or `repeatCount`. */
export default function MarkSheet({ field, onClose }) {
  const { t } = useTranslation();
  const draft = useEditor((state) => state.draft);
  const applyEdit = useEditor((state) => state.applyEdit);
  const { jump, repeatCount = REPEAT_COUNT_RANGE.min } = getCursorMeasure(draft);

  function applyAndClose(change) {
    applyEdit(change);
    onClose();
  }

  const selectJump = (selectedJump) =>
    applyAndClose((current) => updateMeasure(current, { jump: selectedJump }));
  const handleCount = (count) =>
    applyEdit(
      (current) =>
        updateMeasure(current, { repeatCount: count > REPEAT_COUNT_RANGE.min ? count : undefined }),
      field
    );

  return (
    <Sheet
      title={t(`editor.marks.${field}.label`)}
      subtitle={t(`editor.marks.${field}.detail`, { bar: draft.cursor.measure + 1 })}
      onClose={onClose}
    >
      {field === 'timeSig' && (
        <MeterGrid
          value={getCursorTimeSig(draft)}
          onChange={(timeSig) => applyAndClose((current) => setMeter(current, timeSig))}
        />
      )}
      {field === 'repeatCount' && (
        <Stepper
          label={t('editor.marks.repeatCount.label')}
          value={repeatCount}
          range={REPEAT_COUNT_RANGE}
          onChange={handleCount}
        />
      )}
      {field === 'jump' && (
        <TileGrid columns={2} label={t('editor.marks.jump.label')}>
          {JUMPS.map((option) => (
            <Tile
              key={jumpWords(option)}
              label={jumpWords(option)}
              chosen={option.from === jump?.from && option.to === jump.to}
              onPress={() => selectJump(option)}
            />
          ))}
        </TileGrid>
      )}
      {field === 'jump' && jump && (
        <Button
          kind="secondary"
          label={t('editor.marks.noJump')}
          onPress={() => selectJump(undefined)}
        />
      )}
    </Sheet>
  );
}
