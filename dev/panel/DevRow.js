import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../../src/components/Icon';
import { Text } from '../../src/components/Text';

export function DevRow({ title, subtitle, trailing, ...pressableProps }) {
  return (
    <Pressable role="button" aria-label={title} style={styles.row} {...pressableProps}>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
  },
  texts: { flex: 1 },
}));
