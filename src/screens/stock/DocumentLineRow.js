import { ListRow } from '../../components/ListRow';
import { useProduct } from '../../hooks/useCatalog';
import { ProductAvatar } from '../products/ProductAvatar';

/** A line of a posted document. Its product may be deleted, or belong to another store. */
export function DocumentLineRow({ line, ...rowProps }) {
  const sourceProduct = useProduct(line.productId);
  const destinationProduct = useProduct(line.destinationProductId);
  const product = sourceProduct ?? destinationProduct ?? { name: line.name };
  return <ListRow title={line.name} leading={<ProductAvatar product={product} />} {...rowProps} />;
}
