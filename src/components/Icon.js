import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { resolveColor } from '../styles/themes';
import { sizes } from '../styles/tokens';

/** A decorative icon. The control that contains it carries the accessibility label. */
export const Icon = memo(function Icon({ name, size = sizes.icon, color = 'text' }) {
  const { theme } = useUnistyles();
  return <Ionicons aria-hidden name={name} size={size} color={resolveColor(theme, color)} />;
});
