import { space } from '../../constants/look.js';
import { getCardLayout } from './cardLayout.js';

export const CARD_GAP = 6;

const SMALL_PHONE_HEIGHT = 700;

/** On a phone on its side the strip is a column, since height is what the chart lacks there. */
export function stripSize({ height, isShort, isWide }) {
  const cardHeight = height < SMALL_PHONE_HEIGHT ? 94 : isWide ? 128 : 106;
  const columnCards = isWide ? 3.3 : 2;
  const listWidth = Math.ceil(columnCards * (getCardLayout('guitar', cardHeight).width + CARD_GAP));
  return { isColumn: isShort, cardHeight, listWidth, columnWidth: listWidth + space.sm };
}
