import { countNumbers, formatInvoiceNumber, sumBy } from '@palmtill/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useDeviceNumbers } from '../../hooks/useNumbers';
import { formatNumber } from '../../utils/formatNumber';
import { formatRange, getRangeStatus } from './rangeDisplay';

const TONE_BY_STATUS = { unused: 'info', inUse: 'success', usedUp: 'neutral', ended: 'neutral' };

export function RangeCard({ range, currentPeriod }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getRangeStatus(range, currentPeriod);
  const issuedCount = countNumbers(range) - range.remaining;

  return (
    <Card>
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="figure">{formatRange(range)}</Text>
        <Badge tone={TONE_BY_STATUS[status]} label={t(`einvoice.range.statuses.${status}`)} />
      </Row>
      <ProgressBar value={issuedCount / countNumbers(range)} label={t('einvoice.range.issued')} />
      <Column gap="xs">
        {range.period < currentPeriod ? (
          <>
            <ValueRow label={t('einvoice.range.issued')} value={formatNumber(issuedCount)} />
            <ValueRow label={t('einvoice.range.unused')} value={formatNumber(range.remaining)} />
          </>
        ) : (
          <OpenRangeValues range={range} />
        )}
      </Column>
      {status === 'unused' && (
        <Button
          compact
          variant="neutral"
          icon="create-outline"
          title={t('einvoice.range.correct')}
          onPress={() => navigation.navigate('NumberRangeForm', { rangeId: range.id })}
        />
      )}
    </Card>
  );
}

function OpenRangeValues({ range }) {
  const { t } = useTranslation();
  const blocks = useDeviceNumbers().blocks.filter((block) => block.rangeId === range.id);
  const heldCount = sumBy(blocks, (block) => block.remaining);
  // `range.next` is the lowest unissued number, which another phone may hold.
  const { next } = blocks[0] ?? range;
  const nextNumber = range.remaining > 0 ? formatInvoiceNumber(range.prefix, next) : '–';

  return (
    <>
      <ValueRow label={t('einvoice.range.next')} value={nextNumber} />
      <ValueRow label={t('einvoice.range.remaining')} value={formatNumber(range.remaining)} />
      {heldCount > 0 && (
        <ValueRow label={t('einvoice.range.onThisPhone')} value={formatNumber(heldCount)} />
      )}
    </>
  );
}
