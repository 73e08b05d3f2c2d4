import { useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SIZE } from '../../constants/theme';

/** `{ dark, colors, tones, shadows }` of the appearance in use. */
export const useLook = () => useTheme().look;

export const useIsDesk = () => useWindowDimensions().width >= SIZE.desk;

/** Whether text is so large, by the system's setting or a browser's zoom, that parts must stack. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SIZE.cramped;
}
