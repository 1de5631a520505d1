import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { ProductAvatar } from '../products/ProductAvatar';

export function ProductHeading({ product, caption }) {
  return (
    <Row>
      <ProductAvatar product={product} />
      <Column flex gap="none">
        <Text variant="bodyStrong" numberOfLines={2}>
          {product.name}
        </Text>
        <Text variant="small" color="textSecondary">
          {caption}
        </Text>
      </Column>
    </Row>
  );
}
