import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Whether text is so large that controls must stack and decorative icons must go. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
