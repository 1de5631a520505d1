import { countNumbers } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { formatNumber } from '../../utils/formatNumber';
import { formatRange } from './rangeDisplay';

const TONE_BY_STATUS = { new: 'success', existing: 'neutral', refused: 'error' };

/** One row of a range file. `parts` is its split between stores, if the owner made one. */
export function RangeImportCard({ row, parts, canSplit, onSplit }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormat();
  const getErrorMessage = useErrorMessage();
  const { rowNumber, status, range, error } = row;
  const rowLabel = t('einvoice.import.row', { rowNumber });

  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="small" color="textSecondary">
            {range ? `${rowLabel} · ${formatPeriod(range.period)}` : rowLabel}
          </Text>
          <Badge tone={TONE_BY_STATUS[status]} label={t(`einvoice.import.statuses.${status}`)} />
        </Row>
        {Boolean(range) && <Text variant="figure">{formatRange(range)}</Text>}
        {Boolean(error?.column) && (
          <Text variant="bodyStrong">
            {t('einvoice.import.cell', { column: error.column, text: error.text || '–' })}
          </Text>
        )}
        {Boolean(error) && (
          <Text variant="small" color="error">
            {getErrorMessage(error)}
          </Text>
        )}
        {status === 'new' && <StoreShares range={range} parts={parts} />}
      </Column>
      {canSplit && (
        <Button
          compact
          variant="secondary"
          icon="git-branch-outline"
          title={t('einvoice.split.title')}
          onPress={onSplit}
        />
      )}
    </Card>
  );
}

function StoreShares({ range, parts }) {
  const { stores } = useSession();
  const activeStore = useActiveStore();

  return (parts ?? [{ ...range, storeId: activeStore.id }]).map((part) => (
    <ValueRow
      key={part.storeId}
      label={stores.find((store) => store.id === part.storeId)?.name}
      value={formatNumber(countNumbers(part))}
    />
  ));
}
