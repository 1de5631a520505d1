import { addPeriods, countNumbers, isBookletAligned } from '@palmtill/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { FormTextField } from '../../components/FormTextField';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useFormat } from '../../hooks/useFormat';
import { formatNumber } from '../../utils/formatNumber';

/** The fields of a range. `validRange` is their parsed value, once they are complete. */
export function RangeFields({ control, currentPeriod, validRange }) {
  const { t } = useTranslation();

  function renderNumberField(name) {
    return (
      <Column flex>
        <FormTextField
          control={control}
          name={name}
          label={t(`einvoice.rangeForm.${name}`)}
          placeholder={t('einvoice.rangeForm.numberPlaceholder')}
          keyboardType="number-pad"
        />
      </Column>
    );
  }

  return (
    <Card>
      <Text variant="small" color="textSecondary">
        {t('einvoice.rangeForm.hint')}
      </Text>
      <PeriodField control={control} currentPeriod={currentPeriod} />
      <FormTextField
        control={control}
        name="prefix"
        label={t('einvoice.rangeForm.prefix')}
        placeholder={t('einvoice.rangeForm.prefixPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="ascii-capable"
      />
      <Row align="flex-start">
        {renderNumberField('start')}
        {renderNumberField('end')}
      </Row>
      {Boolean(validRange) && (
        <ValueRow
          label={t('einvoice.rangeForm.count')}
          value={formatNumber(countNumbers(validRange))}
        />
      )}
      {Boolean(validRange) && !isBookletAligned(validRange) && (
        <Banner message={t('einvoice.rangeForm.unalignedHint')} />
      )}
    </Card>
  );
}

function PeriodField({ control, currentPeriod }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormat();
  const { field, formState } = useController({ control, name: 'period' });
  const periods = new Set([
    currentPeriod,
    addPeriods(currentPeriod, 1),
    formState.defaultValues.period,
  ]);

  return (
    <Column gap="xs">
      <Text variant="label">{t('einvoice.rangeForm.period')}</Text>
      <SegmentedControl
        label={t('einvoice.rangeForm.period')}
        options={[...periods].map((period) => ({ value: period, label: formatPeriod(period) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Column>
  );
}
