import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Column } from '../../components/Column';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { formatMoney } from '../../utils/formatNumber';

export function FailedUploadRow({ upload, onOpenInvoice, onCorrect, onSettle, onReopen }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const getErrorMessage = useErrorMessage();
  const { settledAt, syncError } = upload;

  return (
    <>
      <DocumentRow upload={upload} onOpenInvoice={onOpenInvoice} />
      <Column gap="sm" style={styles.details}>
        <Banner
          tone={settledAt ? 'neutral' : 'error'}
          title={settledAt && t('einvoice.settlement.settledOn', { day: formatDate(settledAt) })}
          message={syncError ? getErrorMessage(syncError) : t(`einvoice.causes.${upload.cause}`)}
        />
        {Boolean(upload.errorMessage) && (
          <Text selectable variant="caption" color="textSecondary">
            {t('einvoice.failed.platformMessage', { message: upload.errorMessage })}
          </Text>
        )}
        {Boolean(upload.isCorrectable || upload.isSettleable) && (
          <ButtonRow>
            {upload.isCorrectable && (
              <Button
                compact
                variant="secondary"
                icon="create-outline"
                title={t('einvoice.correction.open')}
                onPress={() => onCorrect(upload)}
              />
            )}
            {upload.isSettleable && (
              <Button
                compact
                variant="neutral"
                icon={settledAt ? 'arrow-undo-outline' : 'checkmark-done-outline'}
                title={t(settledAt ? 'einvoice.settlement.reopen' : 'einvoice.settlement.open')}
                onPress={() => (settledAt ? onReopen(upload) : onSettle(upload))}
              />
            )}
          </ButtonRow>
        )}
      </Column>
    </>
  );
}

function DocumentRow({ upload, onOpenInvoice }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPeriod } = useFormat();
  const title = t(`einvoice.failed.documents.${upload.messageType}`, { number: upload.number });

  if (!upload.invoiceId) {
    return <ListRow title={title} subtitle={formatPeriod(upload.period)} />;
  }
  return (
    <ListRow
      chevron
      title={title}
      subtitle={`${formatDateTime(upload.documentAt)} · ${formatMoney(upload.amount)}`}
      onPress={() => onOpenInvoice(upload.invoiceId)}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  details: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.lg },
}));
