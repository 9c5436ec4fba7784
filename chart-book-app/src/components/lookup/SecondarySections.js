import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { DIAGRAM_INSTRUMENTS } from '../../music/theory/shapes.js';
import Words from '../common/Words.js';
import ScaleList from '../diagrams/ScaleList.js';
import LookupSection from './LookupSection.js';
import Variations from './Variations.js';

/** The shapes of `chord` on every instrument except `defaultInstrument`, then its scales. */
export default memo(function SecondarySections({ chord, defaultInstrument }) {
  const { t } = useTranslation();
  const instruments = DIAGRAM_INSTRUMENTS.filter((instrument) => instrument !== defaultInstrument);
  return (
    <>
      {instruments.map((instrument) => (
        <Variations key={instrument} chord={chord} instrument={instrument} />
      ))}
      <Words look="small">{t('learn.lookup.choiceHint')}</Words>
      <LookupSection title={t('learn.lookup.scales')}>
        <ScaleList chord={chord} />
      </LookupSection>
    </>
  );
});
