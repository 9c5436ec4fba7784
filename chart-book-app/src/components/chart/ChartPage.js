import { Fragment, useEffect, useEffectEvent, useImperativeHandle, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { chartInks, colors, space } from '../../constants/look.js';
import { layOutChart } from '../../music/chart/layout/chartLayout.js';
import { usePreferences } from '../../stores/hooks.js';
import AddMeasureCell from './AddMeasureCell.js';
import Highlight from './Highlight.js';
import LoopShade from './LoopShade.js';
import MeasureTarget from './MeasureTarget.js';
import RowEngraving from './RowEngraving.js';
import { getReadingMeasure } from './scrollOffsets.js';
import SectionTargets from './SectionTargets.js';
import SelectionTile from './SelectionTile.js';
import { spanHolds } from './spans.js';
import { useChartScroll } from './useChartScroll.js';
import { useLoopDrag } from './useLoopDrag.js';
import { usePlaybackCell } from './usePlaybackCell.js';

function useLayout({ song, numbers, width, height, isGrowing }) {
  const { t } = useTranslation();
  const measuresPerRow = usePreferences((state) => state.measuresPerRow);
  const spelling = usePreferences((state) => state.chordSpelling);
  return useMemo(() => {
    const options = { width, height, measuresPerRow, spelling, numbers, t };
    if (!isGrowing) return layOutChart(song, options);
    return layOutChart(
      { ...song, measures: [...song.measures, { chords: [] }] },
      { ...options, fit: 'none' }
    );
  }, [song, width, height, measuresPerRow, spelling, numbers, isGrowing, t]);
}

/** ChartView's content once its size is known: shading, engraving, highlight, then what is touched. */
export default function ChartPage({
  song,
  numbers,
  inks,
  width,
  height,
  ownerId,
  selection,
  loop,
  onLoop,
  onPressMeasure,
  onPressSection,
  onAddMeasure,
  ref,
}) {
  const { t } = useTranslation();
  const layout = useLayout({ song, numbers, width, height, isGrowing: Boolean(onAddMeasure) });
  const { cells } = layout;
  const scrolls = layout.height > height;
  const { scroller, rows, handleScroll, followPlayback, revealCell, turnPage } = useChartScroll(
    layout,
    height
  );
  const selectedCell = cells[selection?.endMeasure];
  const { span, fromTapped, fromAnywhere } = useLoopDrag({
    cells,
    tappedCell: selectedCell,
    loop,
    scrolls,
    onLoop,
  });

  useImperativeHandle(ref, () => ({ turnPage }));
  usePlaybackCell(ownerId, cells, getReadingMeasure, (cell) => followPlayback(cell, loop));
  const revealSelection = useEffectEvent(() => revealCell(selectedCell));
  useEffect(() => revealSelection(), [selectedCell?.y, height]);

  const selectionColor = inks === chartInks.paper ? colors.violet : colors.violetText;

  function targetOn(cell) {
    const measure = song.measures[cell.index];
    if (!measure)
      return <AddMeasureCell key="add" cell={cell} color={inks.faintInk} onPress={onAddMeasure} />;
    return (
      <MeasureTarget
        key={cell.index}
        cell={cell}
        measure={measure}
        numbersKey={numbers ? song.key : undefined}
        ownerId={ownerId}
        isSelected={spanHolds(selection, cell.index)}
        drag={cell === selectedCell ? fromTapped : null}
        onPress={onPressMeasure}
        t={t}
      />
    );
  }

  return (
    <ScrollView
      ref={scroller}
      role="group"
      aria-label={t('chart.chart')}
      tabIndex={scrolls && !onPressMeasure ? 0 : undefined}
      scrollEnabled={scrolls}
      scrollEventThrottle={32}
      keyboardShouldPersistTaps="handled"
      onScroll={handleScroll}
      style={StyleSheet.absoluteFill}
    >
      <GestureDetector gesture={fromAnywhere} touchAction={scrolls ? 'pan-y' : 'none'}>
        <View collapsable={false} style={{ height: layout.height }}>
          {layout.dividerX !== null && (
            <View
              style={[styles.divider, { left: layout.dividerX, backgroundColor: inks.section }]}
            />
          )}
          {rows.map((row) => (
            <Fragment key={row.cells[0].index}>
              {(loop || onLoop) && <LoopShade cells={row.cells} span={span} color={inks.loop} />}
              {selection && (
                <SelectionTile row={row} selection={selection} color={selectionColor} />
              )}
              <RowEngraving row={row} inks={inks} />
            </Fragment>
          ))}
          {ownerId && (
            <Highlight
              ownerId={ownerId}
              rows={rows}
              cells={cells}
              inks={inks}
              width={width}
              height={layout.height}
            />
          )}
          {rows.flatMap((row) => row.cells).map(targetOn)}
          {onPressSection &&
            rows.map((row) => (
              <SectionTargets
                key={row.cells[0].index}
                row={row}
                measures={song.measures}
                onPress={onPressSection}
              />
            ))}
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  divider: { position: 'absolute', top: space.xs, bottom: space.xs, width: 2, opacity: 0.3 },
});
