import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useProduct } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';
import { ProductAvatar } from '../products/ProductAvatar';

/** The top card of a posted document: its `badge`, `children`, and who posted it when. */
export function DocumentCard({ document, badge, children }) {
  const { formatDateTime } = useFormat();

  return (
    <Card>
      <Row>{badge}</Row>
      {children}
      <Divider dashed />
      {Boolean(document.note) && <Text>{document.note}</Text>}
      <Text variant="small" color="textSecondary">
        {formatDateTime(document.postedAt)} · {document.userName}
      </Text>
    </Card>
  );
}

/** A line of a posted document. Its product may be deleted, or belong to another store. */
export function DocumentLineRow({ line, ...rowProps }) {
  const sourceProduct = useProduct(line.productId);
  const destinationProduct = useProduct(line.destinationProductId);
  const product = sourceProduct ?? destinationProduct ?? { name: line.name };
  return <ListRow title={line.name} leading={<ProductAvatar product={product} />} {...rowProps} />;
}

/** A document in a history list, with its number, date and product count as the subtitle. */
export function DocumentRow({ document, ...rowProps }) {
  const { t } = useTranslation();
  const { formatShortMonthDay } = useFormat();
  const details = [
    `#${document.number}`,
    formatShortMonthDay(document.postedAt),
    t('stock.productCount', { count: document.lineCount }),
  ];
  return <ListRow subtitle={details.join(' · ')} {...rowProps} />;
}

/** `number` is undefined until the document has loaded. */
export function formatDocumentTitle(name, number) {
  return number ? `${name} #${number}` : name;
}
