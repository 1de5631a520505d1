import { Pressable, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../../src/components/Icon';
import { Text } from '../../src/components/Text';

/** A bottom sheet for dev overlays, which are drawn outside the app's providers. */
export function DevSheet({ title, onClose, children }) {
  return (
    <View style={styles.backdrop}>
      <Pressable accessible={false} style={styles.dismissArea} onPress={() => onClose()} />
      <View role="dialog" aria-label={title} style={styles.sheet}>
        <View style={styles.header}>
          <Text variant="heading">{title}</Text>
          <Pressable
            role="button"
            aria-label="Close"
            style={styles.close}
            onPress={() => onClose()}
          >
            <Icon name="close" size={24} />
          </Pressable>
        </View>
        <ScrollView>{children}</ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  dismissArea: { flex: 1 },
  sheet: {
    maxHeight: '92%',
    paddingHorizontal: theme.spacing.xl,
    paddingBottom: theme.spacing.xl + runtime.insets.bottom,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    backgroundColor: theme.colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: theme.spacing.sm,
  },
  close: {
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
