import { StyleSheet } from 'react-native-unistyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TextButton({ title, color = 'accent', disabled = false, ...touchableProps }) {
  return (
    <Touchable disabled={disabled} style={styles.button} {...touchableProps}>
      <Text variant="label" color={disabled ? 'textSecondary' : color} align="center">
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    justifyContent: 'center',
    minWidth: theme.sizes.touchTarget,
    minHeight: theme.sizes.touchTarget,
  },
}));
