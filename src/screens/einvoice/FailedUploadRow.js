import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { formatMoney } from '../../utils/formatNumber';

export function FailedUploadRow({ upload, onOpenInvoice, onCorrect }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPeriod } = useFormat();
  const getErrorMessage = useErrorMessage();
  const { invoiceId, number, syncError } = upload;
  const title = t(`einvoice.failed.documents.${upload.messageType}`, { number });

  return (
    <>
      {invoiceId ? (
        <ListRow
          chevron
          title={title}
          subtitle={formatDateTime(upload.documentAt)}
          trailing={<Text variant="figure">{formatMoney(upload.amount)}</Text>}
          onPress={() => onOpenInvoice(invoiceId)}
        />
      ) : (
        <ListRow title={title} subtitle={formatPeriod(upload.period)} />
      )}
      <Column gap="sm" style={styles.cause}>
        <Banner
          tone="error"
          message={syncError ? getErrorMessage(syncError) : t(`einvoice.causes.${upload.cause}`)}
        />
        {Boolean(upload.errorMessage) && (
          <Text selectable variant="caption" color="textSecondary">
            {t('einvoice.failed.platformMessage', { message: upload.errorMessage })}
          </Text>
        )}
        {Boolean(upload.isCorrectable) && (
          <Button
            compact
            variant="secondary"
            icon="create-outline"
            title={t('einvoice.correction.open')}
            onPress={() => onCorrect(upload)}
          />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  cause: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.lg },
}));
