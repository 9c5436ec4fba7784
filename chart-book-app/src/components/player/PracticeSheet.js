import { useTranslation } from 'react-i18next';
import { planPasses } from '../../music/band/passes.js';
import { RANGES } from '../../music/limits.js';
import Sheet from '../common/Sheet.js';
import KeyPractice from './KeyPractice.js';
import StepperRow from './StepperRow.js';
import TempoPractice from './TempoPractice.js';

export default function PracticeSheet({ open, onClose }) {
  const { t } = useTranslation();
  const { song, settings, displayKey, changeSettings } = open;
  const passes = planPasses(song, { ...settings, key: displayKey });

  const handleChange = (practice, others) =>
    changeSettings({ practice: { ...settings.practice, ...practice }, ...others });

  return (
    <Sheet
      title={t('player.practice.title')}
      subtitle={t('player.practice.subtitle')}
      onClose={onClose}
    >
      <TempoPractice settings={settings} passes={passes} onChange={handleChange} />
      <KeyPractice settings={settings} passes={passes} onChange={handleChange} />
      <StepperRow
        label={t('player.repeats')}
        value={settings.repeats}
        range={RANGES.repeats}
        onChange={(repeats) => changeSettings({ repeats })}
      />
    </Sheet>
  );
}
