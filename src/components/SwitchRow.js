import { Switch } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { ListRow } from './ListRow';

// iOS gives Switch a default of 'flex-start'.
const SWITCH_STYLE = { alignSelf: 'center' };

export function SwitchRow({ title, subtitle, icon, value, onChange, disabled }) {
  const { theme } = useUnistyles();

  const control = (
    <Switch
      // React Native does not map aria-label on Switch.
      accessibilityLabel={title}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
      thumbColor={theme.colors.onSolid}
      activeThumbColor={theme.colors.onSolid}
      trackColor={{ false: theme.colors.inputBorder, true: theme.colors.primary }}
      style={SWITCH_STYLE}
    />
  );

  return <ListRow title={title} subtitle={subtitle} icon={icon} trailing={control} />;
}
