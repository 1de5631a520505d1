import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { typography } from '../styles/typography';
import { Column } from './Column';
import { GutterContext } from './GutterContext';
import { ListCard } from './ListCard';
import { Row } from './Row';

export function SkeletonRows({ count = 5 }) {
  const { t } = useTranslation();
  const hasGutter = use(GutterContext);

  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={!hasGutter && styles.gutter}>
      <ListCard>
        {Array.from({ length: count }, (_, index) => (
          <Row key={index} align="flex-start" style={styles.row}>
            <Column gap="sm" flex>
              <View style={styles.placeholder('60%')} />
              <View style={styles.placeholder('35%')} />
            </Column>
            <View style={styles.placeholder('18%')} />
          </Row>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  gutter: { paddingVertical: theme.spacing.lg, paddingHorizontal: theme.spacing.xl },
  row: { padding: theme.spacing.lg },
  placeholder: (width) => ({
    width,
    height: typography.small.fontSize,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.fill,
  }),
}));
