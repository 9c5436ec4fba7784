import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/look.js';
import { scalesFor } from '../../music/theory/scales.js';
import { usePreferences } from '../../stores/hooks.js';
import Words from '../common/Words.js';
import ScaleDiagram from '../diagrams/ScaleDiagram.js';
import { scaleTitle } from '../diagrams/wording.js';

const DOMINANT = { root: 'E', quality: '7' };
const CONTEXT = { key: 'A-', next: { root: 'A', quality: '-' } };

export default function ScalesPreview() {
  const { t } = useTranslation();
  const instrument = usePreferences((state) => state.diagramInstrument);
  const [scale] = scalesFor(DOMINANT, CONTEXT);
  return (
    <>
      <Words look="secondary" color={colors.teal}>
        {t('learn.addons.scales.example', { title: scaleTitle(scale, t) })}
      </Words>
      <ScaleDiagram scale={scale} chord={DOMINANT} instrument={instrument} />
    </>
  );
}
