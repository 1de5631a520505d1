import { parseWholeNumber } from '@palmtill/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FormTextField } from '../../components/FormTextField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatNumber } from '../../utils/formatNumber';

const COMMON_REASONS = ['damaged', 'expired', 'lost', 'ownUse', 'correction'];
const SIGN_PATTERN = /^\s*[-−－+＋]/;
const MINUS_PATTERN = /^\s*[-−－]/;

/** The number pad has no minus key, so segments choose the sign. A typed sign works too. */
export function StockChangeField({ control, stock }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'delta' }).field;
  const sign = MINUS_PATTERN.test(value) ? '−' : '+';
  const unsignedText = value.replace(SIGN_PATTERN, '');
  const delta = parseWholeNumber(value);

  return (
    <>
      <SegmentedControl
        options={[
          { value: '+', label: t('stock.increase') },
          { value: '−', label: t('stock.decrease') },
        ]}
        value={sign}
        onChange={(newSign) => onChange(newSign + unsignedText)}
      />
      <FormTextField
        control={control}
        name="delta"
        label={t('stock.change')}
        hint={t('stock.newStock', { stock: formatNumber(stock + (delta ?? 0)) })}
        prefix={sign}
        value={unsignedText}
        onChangeText={(text) => onChange(SIGN_PATTERN.test(text) ? text : sign + text)}
        placeholder="0"
        keyboardType="number-pad"
      />
    </>
  );
}

export function AdjustReasonField({ control }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'note' }).field;
  const labels = COMMON_REASONS.map((reason) => t(`stock.adjustReasons.${reason}`));

  return (
    <>
      <FormTextField
        control={control}
        name="note"
        label={t('stock.reason')}
        placeholder={t('stock.reasonPlaceholder')}
      />
      <ChipRow mode="wrap">
        {labels.map((label) => (
          <Chip
            key={label}
            label={label}
            selected={value === label}
            onPress={() => onChange(label)}
          />
        ))}
      </ChipRow>
    </>
  );
}
