import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';
import StripButton from './StripButton.js';
import { useShapes } from './useShapes.js';

/** Steps through the ways to play a chord. */
export default function VariationButton({ chord, instrument, shift }) {
  const { t } = useTranslation();
  const { shapes, chosenAt, choose } = useShapes(chord, instrument, shift);
  const counted = { place: chosenAt + 1, total: shapes.length };
  return (
    <StripButton
      icon={Hand}
      text={t('learn.strip.variation', counted)}
      label={t('learn.strip.nextVariation', counted)}
      onPress={() => choose(shapes[chosenAt + 1] ?? shapes[0])}
    />
  );
}
