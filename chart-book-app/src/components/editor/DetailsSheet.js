import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styleChange } from '../../music/band/styleChoice.js';
import { styleById } from '../../music/band/styles.js';
import { applyStyleMeter, setDetails, setMeter } from '../../music/chart/edit/measures.js';
import { RANGES } from '../../music/limits.js';
import { useEditor } from '../../stores/hooks.js';
import Button from '../common/Button.js';
import Field from '../common/Field.js';
import RangeSlider from '../common/RangeSlider.js';
import Row from '../common/Row.js';
import Rows from '../common/Rows.js';
import Sheet from '../common/Sheet.js';
import Words from '../common/Words.js';
import StepperRow from '../player/StepperRow.js';
import StylePicker from '../player/StylePicker.js';
import KeyChooser from './KeyChooser.js';
import MeterGrid from './MeterGrid.js';

export default function DetailsSheet({ onClose }) {
  const { t } = useTranslation();
  const song = useEditor((state) => state.draft.song);
  const applyEdit = useEditor((state) => state.applyEdit);
  const [isStylePickerOpen, setStylePickerOpen] = useState(false);

  const createChangeHandler = (field) => (value) =>
    applyEdit((draft) => setDetails(draft, { [field]: value }), field);
  const getTextProps = (field) => ({
    label: t(`editor.${field}`),
    value: song[field],
    autoCapitalize: 'words',
    onChangeText: createChangeHandler(field),
  });
  const getNumberProps = (field) => ({
    label: t(`editor.${field}`),
    value: song[field],
    range: RANGES[field],
    onChange: createChangeHandler(field),
  });

  function handleStyle(style) {
    const { styleId, tempo = song.tempo } = styleChange(song, style);
    applyEdit((draft) =>
      applyStyleMeter(setDetails(draft, { styleId, tempo }), style, styleById(song.styleId))
    );
    setStylePickerOpen(false);
  }

  return (
    <Sheet
      title={t('editor.details')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Field {...getTextProps('composer')} />
      <KeyChooser />
      <Rows>
        <Row
          leadsOn
          label={t('editor.style')}
          value={styleById(song.styleId).name}
          onPress={() => setStylePickerOpen(true)}
        />
        <StepperRow {...getNumberProps('repeats')} />
        <StepperRow {...getNumberProps('tempo')} />
        <RangeSlider {...getNumberProps('tempo')} />
      </Rows>
      <Rows>
        <Words look="secondary">{t('editor.marks.timeSig.label')}</Words>
        <MeterGrid
          value={song.timeSig}
          onChange={(timeSig) => applyEdit((draft) => setMeter(draft, timeSig, 0))}
        />
      </Rows>
      <Field hint={t('editor.styleLabelHint')} {...getTextProps('styleLabel')} />
      {isStylePickerOpen && (
        <StylePicker
          value={song.styleId}
          onChange={handleStyle}
          onClose={() => setStylePickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
