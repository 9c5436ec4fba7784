import { useCallback, useMemo, useState } from 'react';
import DragList from './DragList.js';
import PagePicker from './PagePicker.js';

// DragList is not virtualized, so a long list is paginated.
const PAGE_SIZE = 50;

/** Like DragList. The indexes passed to `renderItem` and `onMove` refer to the whole of `items`. */
export default function PagedDragList({ items, renderItem, onMove }) {
  const [pageIndex, setPageIndex] = useState(0);
  const lastPageIndex = Math.floor((items.length - 1) / PAGE_SIZE);
  const startIndex = Math.min(pageIndex, lastPageIndex) * PAGE_SIZE;
  const pageItems = useMemo(
    () => items.slice(startIndex, startIndex + PAGE_SIZE),
    [items, startIndex]
  );
  const renderPageItem = useCallback(
    ({ item, index }) => renderItem({ item, index: startIndex + index }),
    [renderItem, startIndex]
  );

  return (
    <>
      {lastPageIndex > 0 && (
        <PagePicker
          startIndex={startIndex}
          pageSize={PAGE_SIZE}
          itemCount={items.length}
          onChange={setPageIndex}
        />
      )}
      <DragList
        key={startIndex}
        items={pageItems}
        renderItem={renderPageItem}
        onMove={(fromIndex, toIndex) => onMove(startIndex + fromIndex, startIndex + toIndex)}
      />
    </>
  );
}
