import { StyleSheet } from 'react-native-unistyles';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatMoney } from '../../utils/formatNumber';

/** `detail` and `amount` stand beside a short name and wrap below a long one. */
export function ReceiptLine({ name, detail, amount }) {
  return (
    <Row accessible wrap gap="none">
      <Text style={styles.name}>{name}</Text>
      <Row wrap gap="none" justify="flex-end" style={styles.figures}>
        {Boolean(detail) && (
          <Text variant="small" color="textSecondary">
            {detail}
          </Text>
        )}
        <Text variant="figure" align="right" style={styles.amount}>
          {formatMoney(amount)}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  name: { maxWidth: '100%', paddingRight: theme.spacing.sm },
  figures: { flexGrow: 1, maxWidth: '100%' },
  // Wide enough to align the details beside amounts below 10,000.
  amount: { minWidth: 3 * theme.spacing.xxl, paddingLeft: theme.spacing.md },
}));
