import { StyleSheet } from 'react-native-unistyles';
import { Row } from './Row';
import { Text } from './Text';

export function ValueRow({ label, value, strong = false, color }) {
  return (
    <Row accessible>
      <Text
        variant={strong ? 'bodyStrong' : 'body'}
        color={strong ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={strong ? 'figureLarge' : 'figure'}
        color={color}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { maxWidth: '70%' },
});
