import { MAX_LINE_QTY } from '@palmtill/domain';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { formatMoney } from '../../utils/formatNumber';
import { ProductAvatar } from '../products/ProductAvatar';
import { useIsNarrowScreen } from './useIsNarrowScreen';

// When less is left beside the stepper, the stepper moves to a line of its own.
const DESCRIPTION_MIN_WIDTH = 124;

/** A line of a cart or a stock document. `onQuantityChange(0)` means that it was removed. */
export function LineRow({
  product,
  name,
  amount,
  detail,
  warning,
  quantity,
  maxQuantity = MAX_LINE_QTY,
  onQuantityChange,
  onPress,
}) {
  const { haptics } = useServices();
  const isNarrow = useIsNarrowScreen();
  const Description = onPress ? Touchable : View;

  function changeQuantity(nextQuantity) {
    haptics.playLight();
    onQuantityChange(nextQuantity);
  }

  return (
    <Row gap="sm" justify="flex-end" wrap style={styles.row}>
      <Description onPress={onPress} style={styles.description}>
        {!isNarrow && <ProductAvatar product={product ?? { name }} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <LineFigures amount={amount} detail={detail} separator={isNarrow ? '\n' : ' · '} />
          {Boolean(warning) && <Badge tone="warning" icon="warning" label={warning} />}
        </View>
      </Description>
      <Stepper
        removable
        label={name}
        value={quantity}
        max={maxQuantity}
        onChange={changeQuantity}
      />
    </Row>
  );
}

function LineFigures({ amount, detail, separator }) {
  const hasAmount = typeof amount === 'number';

  if (!hasAmount && !detail) {
    return null;
  }
  return (
    <Text variant="small" color="textSecondary">
      {hasAmount && <Text variant="figureSmall">{formatMoney(amount)}</Text>}
      {hasAmount && detail ? separator + detail : detail}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingVertical: theme.spacing.md, paddingHorizontal: theme.spacing.lg },
  description: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: DESCRIPTION_MIN_WIDTH,
    gap: theme.spacing.md,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
}));
