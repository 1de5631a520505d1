import { StyleSheet } from 'react-native-unistyles';
import { Column } from '../../components/Column';
import { ListCard } from '../../components/ListCard';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { formatMoney } from '../../utils/formatNumber';

/** Ranks `entries` (`{ name, note?, salesTotal }`) by sales. Renders nothing without entries. */
export function RankingSection({ title, detail, entries }) {
  if (entries.length === 0) {
    return null;
  }
  const rankedEntries = [...entries].sort((left, right) => right.salesTotal - left.salesTotal);
  const largestTotal = Math.max(rankedEntries[0].salesTotal, 1);

  return (
    <Section title={title} detail={detail}>
      <ListCard>
        {rankedEntries.map(({ name, note, salesTotal }, index) => (
          <Row key={index} accessible style={styles.row}>
            <Text variant="figure" color="textSecondary" align="center" style={styles.rank}>
              {index + 1}
            </Text>
            <Column gap="none" flex>
              <Row gap="sm">
                <Text numberOfLines={2} style={styles.name}>
                  {name}
                </Text>
                <Text variant="figure">{formatMoney(salesTotal)}</Text>
              </Row>
              <Row gap="sm">
                <Column flex>
                  <ProgressBar value={salesTotal / largestTotal} />
                </Column>
                <Text variant="caption" color="textSecondary" align="right" style={styles.note}>
                  {note}
                </Text>
              </Row>
            </Column>
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    paddingVertical: theme.spacing.sm,
    paddingLeft: theme.spacing.md,
    paddingRight: theme.spacing.lg,
  },
  rank: { minWidth: theme.spacing.xxl },
  name: { flex: 1 },
  note: { minWidth: theme.sizes.touchTarget },
}));
