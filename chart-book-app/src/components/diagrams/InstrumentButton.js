import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { DIAGRAM_INSTRUMENTS } from '../../music/theory/shapes.js';
import { usePreferences } from '../../stores/hooks.js';
import StripButton from './StripButton.js';

/** Names the instrument in the strip, and steps on to the next. */
export default function InstrumentButton({ instrument }) {
  const { t } = useTranslation();
  const change = usePreferences((state) => state.change);
  const next =
    DIAGRAM_INSTRUMENTS[DIAGRAM_INSTRUMENTS.indexOf(instrument) + 1] ?? DIAGRAM_INSTRUMENTS[0];
  const name = t(`learn.instruments.${instrument}`);
  return (
    <StripButton
      icon={ArrowLeftRight}
      text={name}
      label={t('learn.strip.switch', { name, next: t(`learn.instruments.${next}`) })}
      onPress={() => change({ diagramInstrument: next })}
    />
  );
}
