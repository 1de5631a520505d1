import { StyleSheet } from 'react-native-unistyles';
import { sizes } from '../styles/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  color = 'text',
  size = sizes.iconLarge,
  disabled = false,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={label} disabled={disabled} style={styles.button} {...touchableProps}>
      <Icon name={icon} size={size} color={disabled ? 'inputBorder' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
  },
}));
