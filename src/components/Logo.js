import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';

export function Logo({ size }) {
  return (
    <View style={styles.tile(size)}>
      <Icon name="receipt" size={size * 0.58} color="onSolid" />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (size) => ({
    alignItems: 'center',
    justifyContent: 'center',
    width: size,
    height: size,
    borderRadius: size / 4,
    backgroundColor: theme.colors.primary,
  }),
}));
