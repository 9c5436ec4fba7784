import { useTranslation } from 'react-i18next';
import { scalesFor } from '../../music/theory/scales.js';
import { usePreferences } from '../../stores/hooks.js';
import Words from '../common/Words.js';
import ScaleDiagram from '../diagrams/ScaleDiagram.js';
import { scaleTitle } from '../diagrams/wording.js';

const DOMINANT = { root: 'E', quality: '7' };
const PLACE = { key: 'A-', next: { root: 'A', quality: '-' } };

export default function ScalesPreview() {
  const { t } = useTranslation();
  const instrument = usePreferences((state) => state.diagramInstrument);
  const [scale] = scalesFor(DOMINANT, PLACE);
  return (
    <>
      <Words>{t('learn.addons.scales.example', { title: scaleTitle(scale, t) })}</Words>
      <ScaleDiagram scale={scale} chord={DOMINANT} instrument={instrument} />
    </>
  );
}
