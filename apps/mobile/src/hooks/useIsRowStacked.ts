import { useWindowDimensions } from 'react-native';

/** In points at the default text size. Any narrower, a station's name would break inside a word. */
const MIN_COLUMN_LAYOUT_WIDTH = 340;

/** Whether a row's columns must stack, on a small phone or with large text. */
export function useIsRowStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_COLUMN_LAYOUT_WIDTH;
}
