import { FlashList } from '@shopify/flash-list';

const SCROLL_ANCHORING_DISABLED = { disabled: true };

/** A FlashList that keeps its scroll offset, instead of following a row, when `data` changes. */
export default function VirtualList(props) {
  return <FlashList maintainVisibleContentPosition={SCROLL_ANCHORING_DISABLED} {...props} />;
}
