const PADDING = 3;
const SYMBOL_HEIGHT_RATIO = 0.19;
const ASPECT_RATIOS = { guitar: 0.8, ukulele: 0.8, piano: 1.3, twoHandPiano: 1.9 };

/** The dimensions of a card, of its chord symbol and of the `content` area under the symbol. */
export function getCardLayout(instrument, height, hasTwoHands = false) {
  const width = Math.round(height * ASPECT_RATIOS[hasTwoHands ? 'twoHandPiano' : instrument]);
  const symbolSize = Math.round(height * SYMBOL_HEIGHT_RATIO);
  const sidePadding = instrument === 'piano' ? 2 * PADDING : PADDING;
  const content = {
    width: width - 2 * sidePadding,
    height: height - 1.2 * symbolSize - 3 * PADDING,
  };
  return { width, height, symbolSize, content };
}
