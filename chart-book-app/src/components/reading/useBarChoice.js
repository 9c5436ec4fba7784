import { useCallback, useMemo, useState } from 'react';
import { labelledSections } from '../../music/chart/sections.js';
import { useStores } from '../../stores/hooks.js';
import { heardBar } from '../chart/heardBar.js';
import { isSameSpan, spanHolds } from '../chart/spans.js';

/** What touching the chart chooses: the bar to start from, or the bars to loop. */
export function useBarChoice({ id, song, settings }) {
  const { player, songs } = useStores();
  const [tapped, setTapped] = useState();
  const [previousId, setPreviousId] = useState(id);
  if (id !== previousId) {
    setPreviousId(id);
    setTapped(undefined);
  }
  const lastMeasure = song.measures.length - 1;

  // An edit may have taken bars away since either was chosen.
  const fromMeasure = tapped <= lastMeasure ? tapped : undefined;
  const { startMeasure, endMeasure } = settings.loop ?? {};
  const loop = useMemo(
    () =>
      startMeasure <= lastMeasure
        ? { startMeasure, endMeasure: Math.min(endMeasure, lastMeasure) }
        : null,
    [startMeasure, endMeasure, lastMeasure]
  );

  const setLoop = useCallback(
    (span) => {
      setTapped(undefined);
      songs.getState().changeSettings(id, { loop: span });
    },
    [songs, id]
  );

  const pressMeasure = useCallback(
    (index) => {
      if (loop && !spanHolds(loop, index)) setLoop(undefined);
      if (heardBar(player.getState(), id)) player.getState().jumpTo(index);
      else setTapped((before) => (before === index ? undefined : index));
    },
    [player, id, loop, setLoop]
  );

  const pressSection = useCallback(
    (index) => {
      const { span } = labelledSections(song).find(
        (section) => section.span.startMeasure === index
      );
      setLoop(isSameSpan(span, loop) ? undefined : span);
    },
    [song, loop, setLoop]
  );

  const selection = useMemo(
    () =>
      fromMeasure === undefined
        ? undefined
        : { startMeasure: fromMeasure, endMeasure: fromMeasure },
    [fromMeasure]
  );

  return { fromMeasure, selection, loop, setLoop, pressMeasure, pressSection };
}
