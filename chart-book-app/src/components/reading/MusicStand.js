import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { transposeForDisplay } from '../../music/chart/displayedSong.js';
import { useStores } from '../../stores/hooks.js';
import ChartView from '../chart/ChartView.js';
import { useKeyPresses } from '../common/useKeyPresses.js';
import { useScreenShape } from '../common/useScreenShape.js';
import StudyStrip from '../diagrams/StudyStrip.js';
import ExerciseNote from '../exercises/ExerciseNote.js';
import PlayerPanel from '../player/PlayerPanel.js';
import ShareSheet from '../share/ShareSheet.js';
import ChartHeader from './ChartHeader.js';
import ChartTools from './ChartTools.js';
import KeyLine from './KeyLine.js';
import LoopSheet from './LoopSheet.js';
import SetListBar from './SetListBar.js';
import SongSwipe from './SongSwipe.js';
import StagePlayButton from './StagePlayButton.js';
import TransposeSheet from './TransposeSheet.js';
import { useBarChoice } from './useBarChoice.js';
import { useLiveKeys } from './useLiveKeys.js';
import { usePageTurns } from './usePageTurns.js';
import { useRecentSong } from './useRecentSong.js';

/** One open song: its chart, and around it everything for reading and practising it. */
export default function MusicStand({ open, setList, isOnStage, onStageChange }) {
  const { player } = useStores();
  const { isWide, isShort } = useScreenShape();
  const [sheet, setSheet] = useState(null);
  const [isPlayerExpanded, setPlayerExpanded] = useState(false);
  const chart = useRef(null);
  const keys = useLiveKeys(open);
  const choice = useBarChoice(open);
  const { fromMeasure, loop, setLoop } = choice;
  const { song, settings } = open;

  const displayedSong = useMemo(
    () => transposeForDisplay(song, keys.displayKey, settings.numbers),
    [song, keys.displayKey, settings.numbers]
  );

  useRecentSong(open);
  usePageTurns((direction) => chart.current?.turnPage(direction) || setList?.step(direction));
  useKeyPresses(({ key, isRepeat, isOnControl }) => {
    if (key === 'Escape' && isOnStage) onStageChange(false);
    if (key !== ' ' || isOnControl) return false;
    if (!isRepeat) player.getState().toggle(open, fromMeasure);
    return true;
  });

  const closeSheet = () => setSheet(null);
  const hasRoomInHeader = isWide || isShort;
  // A phone has no space for the chart, the player's controls and the strip together.
  const isTablet = isWide && !isShort;
  const showsStudyStrip = !isOnStage && (isTablet || !isPlayerExpanded);
  // On stage a stray touch must not move the band or start a loop.
  const touches = !isOnStage && {
    onLoop: setLoop,
    onPressMeasure: choice.pressMeasure,
    onPressSection: choice.pressSection,
  };

  return (
    <>
      <ChartHeader
        open={open}
        displayKey={keys.displayKey}
        choice={choice}
        isOnStage={isOnStage}
        onTranspose={() => setSheet('transpose')}
        onStageChange={onStageChange}
      >
        {setList && hasRoomInHeader && (
          <SetListBar setList={setList} style={styles.setListInHeader} />
        )}
        {isOnStage && <StagePlayButton open={open} fromMeasure={fromMeasure} />}
      </ChartHeader>
      <PlayerPanel
        open={open}
        fromMeasure={fromMeasure}
        isHidden={isOnStage}
        onExpandedChange={setPlayerExpanded}
        toolbar={
          <ChartTools
            open={open}
            isLooping={Boolean(loop)}
            onClearLoop={() => setLoop(undefined)}
            onOpenSheet={setSheet}
          />
        }
      >
        {open.isExercise && !isOnStage && <ExerciseNote id={open.id} />}
        <KeyLine keys={keys} changesKey={settings.practice.keyMode !== 'off'} />
        <View style={[styles.desk, isShort && styles.sideBySide]}>
          <SongSwipe onStep={isOnStage ? setList?.step : undefined}>
            <ChartView
              ref={chart}
              song={displayedSong}
              numbers={settings.numbers}
              ownerId={open.id}
              selection={choice.selection}
              loop={loop}
              {...touches}
            />
          </SongSwipe>
          {showsStudyStrip && (
            <StudyStrip open={open} displayKey={keys.displayKey} selectedMeasure={fromMeasure} />
          )}
        </View>
        {setList && !hasRoomInHeader && <SetListBar setList={setList} />}
      </PlayerPanel>
      {sheet === 'transpose' && (
        <TransposeSheet open={open} playlist={setList?.playlist} onClose={closeSheet} />
      )}
      {sheet === 'share' && <ShareSheet open={open} onClose={closeSheet} />}
      {sheet === 'loop' && (
        <LoopSheet song={song} fromMeasure={fromMeasure} onLoop={setLoop} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  setListInHeader: { width: '38%', maxWidth: 360 },
});
