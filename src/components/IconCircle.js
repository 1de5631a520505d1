import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { sizes } from '../styles/tokens';
import { Icon } from './Icon';

export function IconCircle({ icon, tone = 'info', size = sizes.iconCircle }) {
  return (
    <View style={styles.circle(tone, size)}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  circle: (tone, size) => ({
    alignItems: 'center',
    justifyContent: 'center',
    width: size,
    height: size,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.tones[tone].tint,
  }),
}));
