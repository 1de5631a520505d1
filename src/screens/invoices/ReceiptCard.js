import { formatRocPeriod, formatTaipeiTime, getPeriod } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { ReceiptLines } from './ReceiptLines';
import { UploadStateBadge } from './UploadStateBadge';

// The ten characters of a number fill a 320-point screen at this scale.
const MAX_NUMBER_FONT_SCALE = 1.4;

/** The period and the time are written as on the paper proof, so that the two can be compared. */
export function ReceiptCard({ invoice }) {
  const { t } = useTranslation();
  const { number, issuedAt, status, uploadState } = invoice;

  return (
    <Card>
      <Column gap="none" align="center">
        <Text variant="small" color="textSecondary">
          {formatRocPeriod(getPeriod(issuedAt))}
        </Text>
        <Text selectable variant="figureDisplay" maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}>
          {number}
        </Text>
        <Text variant="small" color="textSecondary" align="center">
          {formatTaipeiTime(issuedAt, 'yyyy-MM-dd HH:mm:ss')}
        </Text>
      </Column>
      <Row wrap gap="xs" justify="center">
        <Badge
          label={t(`invoices.statuses.${status}`)}
          tone={status === 'voided' ? 'error' : 'info'}
        />
        <UploadStateBadge showsIcon uploadState={uploadState} />
      </Row>
      <Divider dashed />
      <ReceiptLines invoice={invoice} />
    </Card>
  );
}
