import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { enterChord, enterPairRepeat, toggleAlternate } from '../../music/chart/edit/chordKeys.js';
import {
  updateMeasure,
  getCursorMeasure,
  getCursorSlot,
  getCursorTimeSig,
} from '../../music/chart/edit/draft.js';
import { updateSlot } from '../../music/chart/edit/slots.js';
import { useEditor } from '../../stores/hooks.js';
import CursorRow from './CursorRow.js';
import MarkSheet from './MarkSheet.js';
import MarkSign from './MarkSign.js';
import PadKey from './PadKey.js';
import PadRow from './PadRow.js';

export default function MarksPad({ hasCursorKeys, onAlternate }) {
  const { t } = useTranslation();
  const draft = useEditor((state) => state.draft);
  const applyEdit = useEditor((state) => state.applyEdit);
  const [sheetField, setSheetField] = useState(null);
  const measure = getCursorMeasure(draft);
  const slot = getCursorSlot(draft) ?? {};

  const getLabelProps = (name) => ({ label: t(`editor.marks.${name}.label`) });
  const getWordProps = (name) => ({ ...getLabelProps(name), word: t(`editor.marks.${name}.word`) });
  const getIconProps = (name) => ({ ...getLabelProps(name), children: <MarkSign name={name} /> });

  /** Returns the props of a key that toggles `field` of the measure between `value` and unset. */
  function getToggleProps(field, value = true) {
    const isActive = measure[field] === value;
    return {
      isActive,
      onPress: () =>
        applyEdit((current) => updateMeasure(current, { [field]: isActive ? undefined : value })),
    };
  }

  const getSheetProps = (field) => ({
    isActive: field in measure,
    onPress: () => setSheetField(field),
  });

  function handleAlternate() {
    applyEdit(toggleAlternate);
    onAlternate();
  }

  return (
    <>
      <PadRow>
        {[...'ABCD'].map((name) => (
          <PadKey
            key={name}
            sign={name}
            label={t('editor.marks.section', { name })}
            {...getToggleProps('sectionLabel', name)}
          />
        ))}
        <PadKey {...getWordProps('intro')} {...getToggleProps('sectionLabel', 'i')} />
        <PadKey {...getWordProps('verse')} {...getToggleProps('sectionLabel', 'v')} />
      </PadRow>
      <PadRow>
        <PadKey {...getIconProps('repeatStart')} {...getToggleProps('repeatStart')} />
        <PadKey {...getIconProps('repeatEnd')} {...getToggleProps('repeatEnd')} />
        {[1, 2, 3].map((ending) => (
          <PadKey
            key={ending}
            label={t('editor.marks.ending', { ending })}
            {...getToggleProps('ending', ending)}
          >
            <MarkSign name="bracket" text={`${ending}.`} />
          </PadKey>
        ))}
        <PadKey {...getIconProps('bracket')} {...getToggleProps('ending', 0)} />
      </PadRow>
      <PadRow>
        <PadKey {...getIconProps('segno')} {...getToggleProps('segno')} />
        <PadKey {...getIconProps('coda')} {...getToggleProps('coda')} />
        <PadKey {...getWordProps('jump')} {...getSheetProps('jump')} />
        <PadKey {...getWordProps('fine')} {...getToggleProps('fine')} />
        <PadKey {...getWordProps('end')} {...getToggleProps('end')} />
        <PadKey {...getWordProps('repeatCount')} {...getSheetProps('repeatCount')} />
      </PadRow>
      <PadRow>
        <PadKey {...getIconProps('doubleStart')} {...getToggleProps('doubleStart')} />
        <PadKey {...getIconProps('doubleEnd')} {...getToggleProps('closingLine', 'double')} />
        <PadKey {...getIconProps('final')} {...getToggleProps('closingLine', 'final')} />
        <PadKey
          {...getLabelProps('timeSig')}
          sign={getCursorTimeSig(draft)}
          {...getSheetProps('timeSig')}
        />
        <PadKey
          {...getWordProps('alternate')}
          isActive={draft.cursor.onAlternate || Boolean(slot.alternate)}
          onPress={handleAlternate}
          style={{ flex: 2 }}
        />
      </PadRow>
      <CursorRow hasCursorKeys={hasCursorKeys}>
        <PadKey
          {...getLabelProps('slash')}
          sign="/"
          isActive={Boolean(slot.isSlash)}
          onPress={() => applyEdit((current) => enterChord(current, { isSlash: true }))}
        />
        <PadKey {...getIconProps('pairRepeat')} onPress={() => applyEdit(enterPairRepeat)} />
        <PadKey
          {...getIconProps('fermata')}
          isActive={Boolean(slot.fermata)}
          disabled={Boolean(measure.simile)}
          onPress={() =>
            applyEdit((current) =>
              updateSlot(current, { fermata: slot.fermata ? undefined : true })
            )
          }
        />
      </CursorRow>
      {sheetField && <MarkSheet field={sheetField} onClose={() => setSheetField(null)} />}
    </>
  );
}
