import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_VOID_REASON_LENGTH, voidReasonSchema } from '@palmtill/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Column } from '../../components/Column';
import { FormTextField } from '../../components/FormTextField';

const resolver = zodResolver(z.object({ reason: voidReasonSchema }));

/** Creates the form that `VoidReasonField` edits. */
export function useVoidReasonForm() {
  return useForm({ resolver, mode: 'onChange', defaultValues: { reason: '' } });
}

/** A text field for the reason, with a chip for each of `presetKeys`. */
export function VoidReasonField({ form, presetKeys }) {
  const { t } = useTranslation();
  const reason = useWatch({ control: form.control, name: 'reason' });
  const presets = presetKeys.map((key) => t(`voids.reasons.${key}`));

  function selectPreset(preset) {
    form.setValue('reason', preset, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Column>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('voids.reason')}
        placeholder={t('voids.reasonPlaceholder')}
        suffix={`${reason.length}/${MAX_VOID_REASON_LENGTH}`}
      />
      <ChipRow mode="fill">
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={preset}
            selected={preset === reason}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
