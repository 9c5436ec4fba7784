import { useTranslation } from 'react-i18next';
import { twelveKeys } from '../../music/band/practice.js';
import { RANGES } from '../../music/limits.js';
import { printedKey } from '../../music/theory/keys.js';
import Rows from '../common/Rows.js';
import Tile from '../common/Tile.js';
import TileGrid from '../common/TileGrid.js';
import Words from '../common/Words.js';
import PracticePlan from './PracticePlan.js';
import RepeatsShortcut from './RepeatsShortcut.js';
import StepperRow from './StepperRow.js';

const KEY_MODES = ['off', 'semitone', 'fourth', 'random'];

export default function KeyPractice({ settings: { repeats, practice }, passes, onChange }) {
  const { t } = useTranslation();
  const cycle = twelveKeys(practice);
  const fits = cycle.passes === practice.keyEvery;

  return (
    <Rows>
      <Words look="strong" role="heading" aria-level={2}>
        {t('player.practice.changeKey')}
      </Words>
      <TileGrid columns={2} label={t('player.practice.changeKey')}>
        {KEY_MODES.map((keyMode) => (
          <Tile
            key={keyMode}
            label={t(`player.practice.keyModes.${keyMode}`)}
            chosen={keyMode === practice.keyMode}
            onPress={() => onChange({ keyMode })}
          />
        ))}
      </TileGrid>
      {practice.keyMode !== 'off' && (
        <>
          <StepperRow
            label={t('player.practice.keyEvery')}
            value={practice.keyEvery}
            range={RANGES.practiceEvery}
            onChange={(keyEvery) => onChange({ keyEvery })}
          />
          <RepeatsShortcut
            label={t('player.practice.twelveKeys')}
            detail={t(
              fits ? 'player.practice.setsRepeats' : 'player.practice.setsRepeatsAndPasses',
              cycle
            )}
            isSet={fits && repeats === cycle.repeats}
            onPress={() => onChange({ keyEvery: cycle.passes }, { repeats: cycle.repeats })}
          />
          <PracticePlan
            values={
              practice.keyMode === 'random'
                ? [t('player.practice.randomPlan')]
                : passes.map((pass) => printedKey(pass.key))
            }
          />
        </>
      )}
    </Rows>
  );
}
