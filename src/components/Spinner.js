import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { resolveColor } from '../styles/themes';

export function Spinner({ color = 'accent', size }) {
  const { theme } = useUnistyles();
  return <ActivityIndicator color={resolveColor(theme, color)} size={size} />;
}
