import { Fragment } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

export function OverlayHost({ devContext, children }) {
  const overlays = useStore(devContext.store, (state) => state.overlays);

  return (
    <View style={styles.host} testID="app-frame">
      {children}
      {overlays.map(({ id, content }) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
});
