import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

/** The top card of a posted document. `closedAt` dates its later event, which `closedLabel` names. */
export function DocumentCard({ document, badge, closedLabel, closedAt, children }) {
  const { formatDateTime } = useFormat();

  return (
    <Card>
      <Row>{badge}</Row>
      {children}
      <Divider dashed />
      {Boolean(document.note) && <Text>{document.note}</Text>}
      <Column gap="none">
        <Text variant="small" color="textSecondary">
          {formatDateTime(document.postedAt)} · {document.userName}
        </Text>
        {Boolean(closedAt) && (
          <Text variant="small" color="textSecondary">
            {formatDateTime(closedAt)} · {closedLabel}
          </Text>
        )}
      </Column>
    </Card>
  );
}
