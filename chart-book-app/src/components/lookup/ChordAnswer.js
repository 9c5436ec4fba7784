import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { DIAGRAM_INSTRUMENTS } from '../../music/theory/shapes.js';
import { usePreferences } from '../../stores/hooks.js';
import Words from '../common/Words.js';
import ScaleList from '../diagrams/ScaleList.js';
import ChordHero from './ChordHero.js';
import LookupSection from './LookupSection.js';
import Variations from './Variations.js';

export default memo(function ChordAnswer({ chord }) {
  const { t } = useTranslation();
  const usual = usePreferences((state) => state.diagramInstrument);
  return (
    <>
      <ChordHero chord={chord} />
      {[...new Set([usual, ...DIAGRAM_INSTRUMENTS])].map((instrument) => (
        <Variations key={instrument} chord={chord} instrument={instrument} />
      ))}
      <Words look="small">{t('learn.lookup.choiceHint')}</Words>
      <LookupSection title={t('learn.lookup.scales')}>
        <ScaleList chord={chord} />
      </LookupSection>
    </>
  );
});
