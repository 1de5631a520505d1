import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { formatNumber } from '../../utils/formatNumber';
import { RetryUploadsButton } from './RetryUploadsButton';

const TONE_BY_STATE = { pending: 'warning', failed: 'error', uploaded: 'success' };

export function UploadsSection({ status }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const navigation = useNavigation();
  const { query, pendingCount, failedCount, settledCount } = status;
  // Without the server's summary, a zero would claim that nothing is waiting.
  const getKnownCount = (count) => (query.data || count > 0 ? count : undefined);

  return (
    <Section
      title={t('einvoice.uploads.title')}
      detail={
        query.data && t('einvoice.uploads.checked', { time: formatTime(query.dataUpdatedAt) })
      }
    >
      <Card>
        <Row gap="xs" align="flex-start">
          <UploadCount state="pending" count={getKnownCount(pendingCount)} />
          <UploadCount state="failed" count={getKnownCount(failedCount)} />
          <UploadCount state="uploaded" count={query.data?.uploadedCount} />
        </Row>
        <ButtonRow>
          {failedCount > 0 && (
            <Button
              compact
              variant="destructiveTint"
              title={t('einvoice.uploads.seeCauses')}
              onPress={() => navigation.navigate('FailedUploads')}
            />
          )}
          <RetryUploadsButton compact variant="secondary" />
        </ButtonRow>
      </Card>
      {settledCount > 0 && (
        <Card padded={false}>
          <ListRow
            chevron
            title={t('einvoice.uploads.settled')}
            trailing={<Text variant="figure">{formatNumber(settledCount)}</Text>}
            onPress={() => navigation.navigate('FailedUploads', { isSettled: true })}
          />
        </Card>
      )}
    </Section>
  );
}

function UploadCount({ state, count }) {
  const { t } = useTranslation();
  const label = t(`einvoice.uploads.${state}`);
  const figure = count === undefined ? '–' : formatNumber(count);

  return (
    <Column accessible aria-label={`${label}: ${figure}`} gap="none" align="center" flex>
      <Text variant="figureDisplay" color={count > 0 ? TONE_BY_STATE[state] : 'textSecondary'}>
        {figure}
      </Text>
      <Text variant="small" color="textSecondary" align="center">
        {label}
      </Text>
    </Column>
  );
}
