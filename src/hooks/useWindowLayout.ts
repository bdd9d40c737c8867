import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;
const MIN_WIDE_WIDTH = 720;

interface WindowLayout {
  width: number;
  height: number;
  isTablet: boolean;
  isLandscape: boolean;
  /** True when two columns fit: on a tablet, and on a large phone in landscape. */
  isWide: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
    isLandscape: width > height,
    isWide: width >= MIN_WIDE_WIDTH,
  };
}
