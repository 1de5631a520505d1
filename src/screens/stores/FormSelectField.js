import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BottomSheet } from '../../components/BottomSheet';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

/** A field bound to react-hook-form that opens its `{ value, label }` options in a sheet. */
export function FormSelectField({ control, name, label, options }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const selectedOption = options.find((option) => option.value === field.value);
  const valueText = selectedOption?.label ?? t('stores.choose');

  function openOptions() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOption(option) {
    field.onChange(option.value);
    setIsOpen(false);
  }

  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={openOptions}
        style={styles.frame(fieldState.invalid)}
      >
        <Text color={selectedOption ? 'text' : 'textSecondary'} style={styles.value}>
          {valueText}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      {fieldState.invalid && (
        <Text variant="small" color="error" aria-live="polite">
          {t([`errors.${fieldState.error.message}`, 'common.invalidValue'])}
        </Text>
      )}
      <BottomSheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <ListCard>
          {options.map((option) => (
            <ChoiceRow
              key={option.value}
              title={option.label}
              selected={option === selectedOption}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListCard>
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
