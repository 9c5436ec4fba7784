import { useCallback, useMemo } from 'react';
import {
  EMPTY_MEASURE,
  getCursorMeasure,
  getSelection,
  getCursorSlot,
} from '../../music/chart/edit/draft.js';
import { appendMeasure } from '../../music/chart/edit/measures.js';
import { moveCursorToFraction } from '../../music/chart/edit/moves.js';
import { updateSlot } from '../../music/chart/edit/slots.js';
import { useEditor } from '../../stores/hooks.js';
import ChartView from '../chart/ChartView.js';
import { DRAFT_OWNER } from './useDraftPlayback.js';

/** Renders the draft, including the new measure or slot that the cursor addresses. */
export default function DraftChart() {
  const draft = useEditor((state) => state.draft);
  const applyEdit = useEditor((state) => state.applyEdit);
  const { song, cursor } = draft;
  const isPastEnd = Math.max(cursor.measure, cursor.anchor) === song.measures.length;
  const displayedSong = useMemo(
    () => (isPastEnd ? { ...song, measures: [...song.measures, EMPTY_MEASURE] } : song),
    [song, isPastEnd]
  );
  const hasMultipleSlots = cursor.slot > 0 || getCursorMeasure(draft).chords.length > 1;
  const handlePress = useCallback(
    (measure, fraction) => applyEdit((current) => moveCursorToFraction(current, measure, fraction)),
    [applyEdit]
  );
  const handleAdd = useCallback(() => applyEdit(appendMeasure), [applyEdit]);

  return (
    <ChartView
      song={displayedSong}
      ownerId={DRAFT_OWNER}
      selection={{
        ...getSelection(draft),
        beat: hasMultipleSlots ? getCursorSlot(updateSlot(draft, {})).beat : undefined,
      }}
      onPressMeasure={handlePress}
      onAddMeasure={handleAdd}
    />
  );
}
