import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A FlashList cell. A layout event can arrive after the cell was recycled, and FlashList throws on
 * the stale index, so the event goes to the latest handler.
 */
export function ListCell({ onLayout, index, ...viewProps }) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  });

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current(event)} />;
}
