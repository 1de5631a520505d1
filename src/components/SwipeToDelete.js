import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 64;

/** In a `List`, give it the item's `key`, so that a recycled row does not stay open. */
export function SwipeToDelete({ onDelete, label, children, ...swipeableProps }) {
  const { t } = useTranslation();

  function renderDeleteAction(_progress, _translation, swipeable) {
    function handlePress() {
      swipeable.close();
      onDelete();
    }

    return (
      <Touchable aria-label={label} onPress={handlePress} style={styles.action}>
        <Icon name="trash-outline" color="onSolid" />
        <Text variant="captionStrong" color="onSolid">
          {t('common.delete')}
        </Text>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      {...swipeableProps}
    >
      <View style={styles.row}>{children}</View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { backgroundColor: theme.colors.surface },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ACTION_WIDTH,
    backgroundColor: theme.colors.destructive,
  },
}));
