import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { formatMoney, formatNumber } from '../../utils/formatNumber';

export function ImportPreviewRow({ row }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <Column accessible gap="none" style={styles.row}>
      <Row align="flex-start">
        <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {row.name || t('productFiles.noName')}
        </Text>
        <Badge
          tone={row.error ? 'error' : 'neutral'}
          label={t('productFiles.rowNumber', { rowNumber: row.rowNumber })}
        />
      </Row>
      {listDetails(row, t).map((detail) => (
        <Text key={detail} variant="small" color="textSecondary">
          {detail}
        </Text>
      ))}
      {row.error && (
        <Text variant="small" color="error">
          {getErrorMessage(row.error)}
        </Text>
      )}
    </Column>
  );
}

function formatValue(field, value, t) {
  if (value === null || value === undefined) return t('productFiles.blank');
  if (typeof value === 'boolean') return t(value ? 'products.yes' : 'products.no');
  if (typeof value === 'string') return value;
  return field === 'stock' ? formatNumber(value) : formatMoney(value);
}

function listDetails({ error, changes, categoryName, price, stock }, t) {
  function describeField(field, ...values) {
    const text = values.map((value) => formatValue(field, value, t)).join(' → ');
    return t('productFiles.cell', { field: t(`products.fields.${field}`), text });
  }

  if (error) return error.field ? [describeField(error.field, error.text)] : [];
  if (changes) return changes.map(({ field, from, to }) => describeField(field, from, to));
  const stockText =
    stock !== undefined && t('products.tileStock.normal', { stock: formatNumber(stock) });
  return [[categoryName, formatMoney(price), stockText].filter(Boolean).join(' · ')];
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingVertical: theme.spacing.md, paddingHorizontal: theme.spacing.lg },
  name: { flex: 1 },
}));
