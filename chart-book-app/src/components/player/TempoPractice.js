import { useTranslation } from 'react-i18next';
import { repeatsToTop, speedUpFrom } from '../../music/band/practice.js';
import { RANGES } from '../../music/limits.js';
import Banner from '../common/Banner.js';
import RangeSlider from '../common/RangeSlider.js';
import Rows from '../common/Rows.js';
import SwitchRow from '../common/SwitchRow.js';
import Words from '../common/Words.js';
import PracticePlan from './PracticePlan.js';
import RepeatsShortcut from './RepeatsShortcut.js';
import StepperRow from './StepperRow.js';
import { useDraggedValue } from './useDraggedValue.js';

export default function TempoPractice({
  settings: { tempo, repeats, practice },
  passes,
  onChange,
}) {
  const { t } = useTranslation();
  const setTop = (tempoMax) => onChange({ tempoMax });
  const top = useDraggedValue(practice.tempoMax, setTop);
  const isOn = practice.tempoStep > 0;
  const climbs = practice.tempoMax > tempo;
  const needed = repeatsToTop(tempo, practice);

  return (
    <Rows>
      <Words look="strong" role="heading" aria-level={2}>
        {t('player.tempo')}
      </Words>
      <SwitchRow
        label={t('player.practice.speedUp')}
        value={isOn}
        onChange={() => onChange(isOn ? { tempoStep: 0 } : speedUpFrom(tempo, practice))}
      />
      {isOn && (
        <>
          <StepperRow
            label={t('player.practice.step')}
            value={practice.tempoStep}
            range={RANGES.tempoStep}
            onChange={(tempoStep) => onChange({ tempoStep })}
          />
          <StepperRow
            label={t('player.practice.tempoEvery')}
            value={practice.tempoEvery}
            range={RANGES.practiceEvery}
            onChange={(tempoEvery) => onChange({ tempoEvery })}
          />
          <StepperRow
            label={t('player.practice.max')}
            value={top.value}
            step={5}
            range={RANGES.tempo}
            onChange={setTop}
          >
            <RangeSlider label={t('player.practice.max')} range={RANGES.tempo} {...top} />
          </StepperRow>
          {climbs && needed <= RANGES.repeats.max && (
            <RepeatsShortcut
              label={t('player.practice.reachMax', { tempo: practice.tempoMax })}
              detail={t('player.practice.setsRepeats', { repeats: needed })}
              isSet={repeats === needed}
              onPress={() => onChange({}, { repeats: needed })}
            />
          )}
          {climbs ? (
            <PracticePlan values={passes.map((pass) => pass.tempo)} />
          ) : (
            <Banner message={t('player.practice.maxTooLow', { tempo })} />
          )}
        </>
      )}
    </Rows>
  );
}
