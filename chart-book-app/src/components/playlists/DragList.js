import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { space } from '../../constants/look.js';

// The library's default of 5 points cancels a fast drag before it activates.
const MAX_ACTIVATION_OFFSET = 200;

/** List reordered by dragging a DragHandle. Calls `onMove(fromIndex, toIndex)`. */
export default function DragList({ items, renderItem, onMove }) {
  const scrollRef = useAnimatedRef();

  function handleDragEnd({ fromIndex, toIndex }) {
    if (fromIndex !== toIndex) onMove(fromIndex, toIndex);
  }

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <Sortable.Grid
        customHandle
        columns={1}
        data={items}
        renderItem={renderItem}
        activeItemScale={1.02}
        dragActivationDelay={0}
        dragActivationFailOffset={MAX_ACTIVATION_OFFSET}
        itemEntering={null}
        itemExiting={null}
        overDrag="vertical"
        scrollableRef={scrollRef}
        onDragEnd={handleDragEnd}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.md },
});
