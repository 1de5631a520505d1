import { Switch } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { ListRow } from './ListRow';

export function SwitchRow({ title, subtitle, icon, value, onChange, disabled }) {
  const { theme } = useUnistyles();

  const control = (
    <Switch
      aria-label={title}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
      thumbColor={theme.colors.onSolid}
      activeThumbColor={theme.colors.onSolid}
      trackColor={{ false: theme.colors.inputBorder, true: theme.colors.primary }}
    />
  );

  return <ListRow title={title} subtitle={subtitle} icon={icon} trailing={control} />;
}
