import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useIsOwner } from '../../hooks/useActiveStore';
import { useFormat } from '../../hooks/useFormat';
import { AllowanceLines } from './AllowanceLines';
import { DocumentAmount } from './DocumentAmount';
import { VoidRecordBanner } from './InvoiceBanners';

export function AllowanceCard({ allowance, onPrint, onVoid }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isOwner = useIsOwner();
  const { number, at, amount, status, uploadState, lines, voidRecord } = allowance;

  return (
    <Card>
      <Row>
        <Column flex gap="none">
          <Text variant="label">{formatDateTime(at)}</Text>
          <Text selectable variant="caption" color="textSecondary">
            {number}
          </Text>
        </Column>
        <DocumentAmount amount={-amount} status={status} uploadState={uploadState} />
      </Row>
      <Divider dashed />
      <AllowanceLines lines={lines} />
      {voidRecord ? (
        <VoidRecordBanner voidRecord={voidRecord} />
      ) : (
        <ButtonRow>
          {isOwner && (
            <Button
              compact
              variant="destructiveTint"
              title={t('allowances.void')}
              onPress={onVoid}
            />
          )}
          <Button compact variant="secondary" title={t('allowances.print')} onPress={onPrint} />
        </ButtonRow>
      )}
    </Card>
  );
}
