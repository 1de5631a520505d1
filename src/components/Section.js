import { StyleSheet } from 'react-native-unistyles';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

export function Section({ title, detail, children }) {
  return (
    <Column gap="sm" style={styles.section}>
      <Row justify="space-between" gap="xs" wrap>
        <Text role="heading" variant="heading" style={styles.text}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" color="textSecondary" style={styles.text}>
            {detail}
          </Text>
        )}
      </Row>
      {Boolean(children) && <Column>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { paddingTop: theme.spacing.xs },
  text: { flexShrink: 1 },
}));
