import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Column } from './Column';
import { DiscardDialog } from './DiscardDialog';
import { GutterContext } from './GutterContext';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Text } from './Text';

/** While `isDirty`, dismissing the sheet needs a confirmation. */
export function BottomSheet({ visible, title, isDirty = false, onClose, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const handleDismiss = isDirty ? () => setIsDiscardVisible(true) : onClose;

  function discardChanges() {
    setIsDiscardVisible(false);
    onClose();
  }

  if (!visible) {
    return null;
  }
  return (
    <Overlay justify="flex-end" onClose={handleDismiss}>
      <View style={styles.sheet(insets.bottom)}>
        <Row style={styles.header}>
          <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('common.close')}
            onPress={handleDismiss}
          />
        </Row>
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          <Column style={styles.block}>
            <GutterContext value>{children}</GutterContext>
          </Column>
        </ScrollView>
        {Boolean(footer) && (
          <Column gap="sm" style={styles.block}>
            {footer}
          </Column>
        )}
      </View>
      <DiscardDialog
        visible={isDiscardVisible}
        onDiscard={discardChanges}
        onCancel={() => setIsDiscardVisible(false)}
      />
    </Overlay>
  );
}

const styles = StyleSheet.create((theme) => ({
  sheet: (bottomInset) => ({
    flexShrink: 1,
    paddingBottom: bottomInset,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    backgroundColor: theme.colors.surface,
  }),
  header: {
    paddingVertical: theme.spacing.sm,
    paddingLeft: theme.spacing.xl,
    paddingRight: theme.spacing.sm,
  },
  title: { flex: 1 },
  block: { paddingHorizontal: theme.spacing.xl, paddingBottom: theme.spacing.lg },
}));
