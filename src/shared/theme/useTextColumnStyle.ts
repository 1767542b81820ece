import { useWindowDimensions, type ViewStyle } from 'react-native';

/**
 * The style of a text column in a wrapping row. `minWidth` grows with the phone's font size, so at
 * large sizes the column's siblings move to the next line before its words break.
 */
export function useTextColumnStyle(minWidth: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * Math.max(1, fontScale) };
}
