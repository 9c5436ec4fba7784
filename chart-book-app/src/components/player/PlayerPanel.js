import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius } from '../../constants/look.js';
import { useScreenShape } from '../common/useScreenShape.js';
import RecordingStatus from '../takes/RecordingStatus.js';
import PlayerControls from './PlayerControls.js';
import TransportBar from './TransportBar.js';
import { useLiveSettings, useStopOnLeave } from './usePlayback.js';

const SIDE_WIDTH = 390;
// The header, the transport and a row or two of the chart stay in view over the controls.
const HEIGHT_KEPT_CLEAR = 330;

/**
 * The band's controls around a chart, which is `children`. They open below it on an upright screen
 * and beside it on one that lies on its side. While `isHidden`, the band plays on unseen.
 */
export default function PlayerPanel({
  open,
  fromMeasure,
  toolbar,
  isHidden,
  onExpandedChange,
  children,
}) {
  const { width, height, isWide, isShort } = useScreenShape();
  const { bottom } = useSafeAreaInsets();
  const [isExpanded, setExpanded] = useState(false);
  useLiveSettings(open);
  useStopOnLeave(open.id);

  function handleToggle() {
    setExpanded(!isExpanded);
    onExpandedChange(!isExpanded);
  }

  const showsControls = isExpanded && !isHidden;
  const opensBeside = showsControls && width > height;
  const opensBelow = showsControls && !opensBeside;
  const sharesRow = isWide || isShort;
  const sideWidth = Math.min(SIDE_WIDTH, Math.round(width * 0.55));

  return (
    <View style={styles.fill}>
      <View style={[styles.fill, styles.row]}>
        <View style={[styles.fill, styles.clipped]}>{children}</View>
        {opensBeside && (
          <PlayerControls key={open.id} open={open} style={[styles.beside, { width: sideWidth }]} />
        )}
      </View>
      <RecordingStatus songId={open.id} />
      {!isHidden && (
        <View style={sharesRow && styles.sharedRow}>
          {(sharesRow || !opensBelow) && (
            <View
              style={sharesRow ? [styles.toolsBeside, { paddingBottom: bottom }] : styles.tools}
            >
              {toolbar}
            </View>
          )}
          <TransportBar
            open={open}
            fromMeasure={fromMeasure}
            width={sharesRow ? sideWidth : width}
            isExpanded={isExpanded}
            onToggle={handleToggle}
            style={[
              sharesRow && { width: sideWidth },
              opensBelow ? styles.raised : { paddingBottom: bottom },
            ]}
          />
        </View>
      )}
      {opensBelow && (
        <PlayerControls
          key={open.id}
          open={open}
          bottomInset={bottom}
          style={{ maxHeight: height - HEIGHT_KEPT_CLEAR }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  clipped: { overflow: 'hidden' },
  beside: { borderTopLeftRadius: radius.group },
  sharedRow: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.transport,
  },
  tools: { borderTopWidth: 1, borderTopColor: colors.border },
  toolsBeside: { flex: 1, justifyContent: 'center' },
  raised: { borderTopLeftRadius: radius.group, borderTopRightRadius: radius.group },
});
