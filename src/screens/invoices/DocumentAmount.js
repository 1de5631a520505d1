import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/Column';
import { Text } from '../../components/Text';
import { formatMoney } from '../../utils/formatNumber';
import { UploadStateBadge } from './UploadStateBadge';

/** The amount of an invoice or an allowance, above its status badge. */
export function DocumentAmount({ amount, status, uploadState }) {
  const { t } = useTranslation();
  const isVoided = status === 'voided';

  return (
    <Column gap="xs" align="flex-end">
      <Text
        variant="figure"
        color={isVoided ? 'textSecondary' : 'text'}
        style={isVoided && styles.voided}
      >
        {formatMoney(amount)}
      </Text>
      {isVoided ? (
        <Badge label={t('invoices.statuses.voided')} />
      ) : (
        <UploadStateBadge uploadState={uploadState} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});
