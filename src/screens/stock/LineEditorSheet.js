import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormTextField } from '../../components/FormTextField';

/** Edits a line's `qty`, and its `unitCost` if `schema` has that field. Mount it to open it. */
export function LineEditorSheet({
  name,
  line,
  schema,
  qtyLabel,
  qtyHint,
  onSave,
  onClear,
  onClose,
}) {
  const { t } = useTranslation();
  const hasUnitCost = 'unitCost' in schema.shape;
  const isCostMissing = hasUnitCost && line.unitCost === null;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { qty: String(line.qty ?? ''), unitCost: String(line.unitCost ?? '') },
  });

  const saveLine = handleSubmit((values) => {
    onSave(values);
    onClose();
  });

  function clearLine() {
    onClear();
    onClose();
  }

  const fieldProps = {
    control,
    keyboardType: 'number-pad',
    selectTextOnFocus: true,
    onSubmitEditing: saveLine,
  };
  const footer = (
    <ButtonRow>
      {Boolean(onClear) && (
        <Button variant="destructiveTint" title={t('stock.clearLine')} onPress={clearLine} />
      )}
      <Button title={t('common.save')} onPress={saveLine} />
    </ButtonRow>
  );

  return (
    <BottomSheet visible title={name} onClose={onClose} footer={footer}>
      <FormTextField
        {...fieldProps}
        name="qty"
        label={qtyLabel}
        hint={qtyHint}
        autoFocus={!isCostMissing}
      />
      {hasUnitCost && (
        <FormTextField
          {...fieldProps}
          name="unitCost"
          label={t('stock.unitCost')}
          prefix="$"
          autoFocus={isCostMissing}
        />
      )}
    </BottomSheet>
  );
}
