import { zodResolver } from '@hookform/resolvers/zod';
import { lineQtySchema } from '@palmtill/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormTextField } from '../../components/FormTextField';
import { useCartActions } from '../../hooks/useCart';

const resolver = zodResolver(z.object({ qty: lineQtySchema }));

export function QuantitySheet({ line, onClose }) {
  const { t } = useTranslation();
  const { setLineQty } = useCartActions();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { qty: String(line.qty) } });

  function saveQty(qty) {
    onClose();
    setLineQty(line.id, qty);
  }

  const submitForm = handleSubmit(({ qty }) => saveQty(qty));
  const footer = (
    <ButtonRow>
      <Button
        variant="destructiveTint"
        title={t('checkout.removeLine')}
        onPress={() => saveQty(0)}
      />
      <Button title={t('common.save')} onPress={submitForm} />
    </ButtonRow>
  );

  return (
    <BottomSheet visible title={line.name} footer={footer} onClose={onClose}>
      <FormTextField
        control={control}
        name="qty"
        label={t('checkout.quantity')}
        keyboardType="number-pad"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}
