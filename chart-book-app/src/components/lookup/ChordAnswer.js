import { memo, useDeferredValue } from 'react';
import { usePreferences } from '../../stores/hooks.js';
import ChordHero from './ChordHero.js';
import SecondarySections from './SecondarySections.js';
import Variations from './Variations.js';

/** The default instrument renders first. The rest is deferred, so the next input interrupts it. */
export default memo(function ChordAnswer({ chord }) {
  const defaultInstrument = usePreferences((state) => state.diagramInstrument);
  const deferredChord = useDeferredValue(chord, null);
  return (
    <>
      <ChordHero chord={chord} />
      <Variations chord={chord} instrument={defaultInstrument} />
      {deferredChord && (
        <SecondarySections chord={deferredChord} defaultInstrument={defaultInstrument} />
      )}
    </>
  );
});
