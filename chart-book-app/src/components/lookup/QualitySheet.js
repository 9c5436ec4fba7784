import { useTranslation } from 'react-i18next';
import { QUALITIES } from '../../music/theory/qualities.js';
import { FAMILY_SCALES } from '../../music/theory/scales/catalogue.js';
import { familyOf } from '../../music/theory/scales/harmony.js';
import ChipGroup from '../common/ChipGroup.js';
import Sheet from '../common/Sheet.js';
import LookupSection from './LookupSection.js';
import { qualityOptions } from './qualityOptions.js';

// Other spellings of ^7 and -7b5, which would make chips that look the same.
const DOUBLES = ['^', 'h', 'h7'];

const qualitiesOf = (family) =>
  QUALITIES.filter((quality) => !DOUBLES.includes(quality) && familyOf({ quality }) === family);

export default function QualitySheet({ value, onChange, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('learn.lookup.allQualities')} onClose={onClose}>
      {Object.keys(FAMILY_SCALES).map((family) => {
        const title = t(`learn.lookup.families.${family}`);
        return (
          <LookupSection key={family} title={title}>
            <ChipGroup
              label={title}
              options={qualityOptions(qualitiesOf(family), t)}
              value={value}
              onChange={onChange}
            />
          </LookupSection>
        );
      })}
    </Sheet>
  );
}
