import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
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
        {settledCount > 0 && (
          <TextButton
            title={t('einvoice.uploads.settled', { countText: formatNumber(settledCount) })}
            onPress={() => navigation.navigate('FailedUploads', { isSettled: true })}
          />
        )}
      </Card>
      <DelayNotice status={status} />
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

function DelayNotice({ status: { query, queuedCount } }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const isOnline = useIsOnline();
  const nextAttemptAt = query.data?.nextAttemptAt;

  if (!isOnline) {
    const messageKey = queuedCount > 0 ? 'offlineQueued' : 'offline';
    const message = t(`einvoice.uploads.${messageKey}`, { count: queuedCount });
    return <Banner tone="warning" icon="cloud-offline-outline" message={message} />;
  }
  if (nextAttemptAt && !query.error) {
    const message = t('einvoice.uploads.delayed', { time: formatTime(nextAttemptAt) });
    return <Banner icon="time-outline" message={message} />;
  }
  return <ErrorBanner error={query.error} onRetry={query.refetch} />;
}
