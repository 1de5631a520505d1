import { View } from 'react-native';
import { useStableCallback } from '../hooks/useStableCallback';

/**
 * A FlashList cell. A layout event can arrive after the cell was recycled, and FlashList throws on
 * the stale index, so the event goes to the latest handler.
 */
export function ListCell({ onLayout, index, ...viewProps }) {
  return <View {...viewProps} onLayout={useStableCallback(onLayout)} />;
}
