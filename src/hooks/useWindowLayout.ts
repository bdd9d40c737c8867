import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;
const MIN_WIDE_WIDTH = 720;
/** The width, in units of the text size, that a picture and a long word need side by side. */
const MIN_SCALED_ROW_WIDTH = 260;

interface WindowLayout {
  width: number;
  height: number;
  isTablet: boolean;
  isLandscape: boolean;
  /** True when two columns fit: on a tablet, and on a large phone in landscape. */
  isWide: boolean;
  /** True when large text on a narrow screen leaves no room for a picture beside it. */
  hasLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
    isLandscape: width > height,
    isWide: width >= MIN_WIDE_WIDTH,
    hasLargeText: width / fontScale < MIN_SCALED_ROW_WIDTH,
  };
}
