import { useWindowDimensions } from 'react-native';
import { TABLET_WIDTH } from '../../constants/look.js';

const SHORT_HEIGHT = 480;

/** `isWide` is a tablet or a large phone on its side; `isShort` is any phone on its side. */
export function useScreenShape() {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isWide: width >= TABLET_WIDTH,
    isShort: height < SHORT_HEIGHT && width > height,
  };
}
