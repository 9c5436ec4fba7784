import { useTranslation } from 'react-i18next';
import { QUALITIES } from '../../music/theory/qualities.js';
import { FAMILY_SCALES } from '../../music/theory/scales/catalogue.js';
import { familyOf } from '../../music/theory/scales/harmony.js';
import ChipGroup from '../common/ChipGroup.js';
import LookupSection from './LookupSection.js';
import { qualityOptions } from './qualityOptions.js';

// Other spellings of ^7 and -7b5, whose chips would look the same.
const ALIASES = ['^', 'h', 'h7'];

const listQualities = (family) =>
  QUALITIES.filter((quality) => !ALIASES.includes(quality) && familyOf({ quality }) === family);

/** Every quality, as one radio group per chord family. */
export default function QualityGroups({ value, onChange }) {
  const { t } = useTranslation();
  return Object.keys(FAMILY_SCALES).map((family) => {
    const title = t(`learn.lookup.families.${family}`);
    return (
      <LookupSection key={family} title={title}>
        <ChipGroup
          label={title}
          options={qualityOptions(listQualities(family), t)}
          value={value}
          onChange={onChange}
        />
      </LookupSection>
    );
  });
}
