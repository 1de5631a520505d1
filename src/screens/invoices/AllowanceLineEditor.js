import { getDefaultRefundAmount, parseWholeNumber } from '@palmtill/domain';
import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { formatMoney, formatNumber } from '../../utils/formatNumber';

// Above this, the quantity is typed.
const MAX_STEPPER_QTY = 20;

function getFieldError(t, { field, fieldState }, { max, formatMax }) {
  if (parseWholeNumber(field.value) > max) return t('allowances.atMost', { max: formatMax(max) });
  return fieldState.error && t(`errors.${fieldState.error.message}`);
}

/** Edits the returned quantity and the refund of one result of `getAllowableLines`. */
export const AllowanceLineEditor = memo(function AllowanceLineEditor({ control, index, line }) {
  const { t } = useTranslation();
  const qty = useController({ control, name: `refunds.${index}.qty` });
  const amount = useController({ control, name: `refunds.${index}.amount` });
  const { name, allowableQty, allowableAmount } = line;

  function changeQty(text) {
    qty.field.onChange(text);
    const returnedQty = parseWholeNumber(text) ?? 0;
    const isInRange = returnedQty > 0 && returnedQty <= allowableQty;
    amount.field.onChange(isInRange ? String(getDefaultRefundAmount(line, returnedQty)) : '');
  }

  return (
    <Card>
      <Column gap="none">
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="small" color="textSecondary">
          {t('allowances.lineLimits', {
            allowableQty: formatNumber(allowableQty),
            qty: formatNumber(line.qty),
            amount: formatMoney(allowableAmount),
          })}
        </Text>
      </Column>
      <Row align="flex-start">
        <QtyField
          line={line}
          text={qty.field.value}
          error={getFieldError(t, qty, { max: allowableQty, formatMax: formatNumber })}
          onChangeText={changeQty}
        />
        <TextField
          label={t('allowances.refund')}
          accessibilityLabel={t('allowances.refundFor', { name })}
          prefix="$"
          placeholder="0"
          keyboardType="number-pad"
          textAlign="right"
          selectTextOnFocus
          value={amount.field.value}
          error={getFieldError(t, amount, { max: allowableAmount, formatMax: formatMoney })}
          onChangeText={amount.field.onChange}
          style={styles.field}
        />
      </Row>
    </Card>
  );
});

function QtyField({ line, text, error, onChangeText }) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function stepQty(qty) {
    haptics.playLight();
    onChangeText(qty === 0 ? '' : String(qty));
  }

  if (line.qty > MAX_STEPPER_QTY) {
    return (
      <TextField
        label={t('allowances.returned')}
        accessibilityLabel={t('allowances.returnedFor', { name: line.name })}
        placeholder="0"
        keyboardType="number-pad"
        textAlign="right"
        value={text}
        error={error}
        onChangeText={onChangeText}
        style={styles.field}
      />
    );
  }
  return (
    <Column gap="xs">
      <Text variant="label">{t('allowances.returned')}</Text>
      <Column style={styles.stepper}>
        <Stepper
          value={Number(text)}
          max={line.allowableQty}
          label={line.name}
          onChange={stepQty}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { flex: 1 },
  stepper: { justifyContent: 'center', minHeight: theme.sizes.input },
}));
