import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ChoiceList } from './ChoiceList';
import { Column } from './Column';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A field bound to react-hook-form that opens its `{ value, label }` options in a sheet. `addAction`
 * is `{ label, onPress }` for creating an option, and replaces the sheet while there is none.
 */
export function FormSelectField({ control, name, label, placeholder, options, addAction }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const selectedOption = options.find((option) => option.value === value);
  const valueText = selectedOption?.label ?? placeholder;

  function openOptions() {
    Keyboard.dismiss();
    if (addAction && options.length === 0) addAction.onPress();
    else setIsOpen(true);
  }

  function selectValue(newValue) {
    onChange(newValue);
    setIsOpen(false);
  }

  function addOption() {
    setIsOpen(false);
    addAction.onPress();
  }

  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={openOptions}
        style={styles.frame(Boolean(error))}
      >
        <Text color={selectedOption ? 'text' : 'textSecondary'} style={styles.value}>
          {valueText}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      {error && (
        <Text variant="small" color="error" aria-live="polite">
          {t([`errors.${error.message}`, 'common.invalidValue'])}
        </Text>
      )}
      <BottomSheet
        visible={isOpen}
        title={label}
        footer={
          addAction && (
            <Button variant="secondary" icon="add" title={addAction.label} onPress={addOption} />
          )
        }
        onClose={() => setIsOpen(false)}
      >
        <ChoiceList options={options} value={value} onChange={selectValue} />
      </BottomSheet>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (isInvalid) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: theme.sizes.input,
    paddingVertical: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    borderWidth: theme.sizes.border,
    borderColor: isInvalid ? theme.colors.destructive : theme.colors.inputBorder,
    borderRadius: theme.radius.input,
    backgroundColor: theme.colors.surface,
  }),
  value: { flex: 1 },
}));
