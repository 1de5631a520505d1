import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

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
