import { useWindowDimensions } from 'react-native';
import { useAppParts } from '../context/AppPartsContext';

/** Whether the user's text size calls for stacking what usually stands side by side. */
export function useLargeText(): boolean {
  const { fontScale } = useWindowDimensions();
  return (useAppParts().textScale ?? fontScale) >= 1.4;
}
