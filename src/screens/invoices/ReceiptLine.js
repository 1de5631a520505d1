import { StyleSheet } from 'react-native-unistyles';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatMoney } from '../../utils/formatNumber';

/** `detail` stands beside a short name and moves below a long one. */
export function ReceiptLine({ name, detail, amount }) {
  return (
    <Row accessible align="flex-start">
      <Row flex wrap gap="none" justify="space-between">
        <Text style={styles.name}>{name}</Text>
        {Boolean(detail) && (
          <Text variant="small" color="textSecondary" style={styles.detail}>
            {detail}
          </Text>
        )}
      </Row>
      <Text variant="figure" align="right" style={styles.amount}>
        {formatMoney(amount)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  name: { flexShrink: 1, paddingRight: theme.spacing.sm },
  detail: { flexShrink: 1 },
  amount: { minWidth: '18%' },
}));
