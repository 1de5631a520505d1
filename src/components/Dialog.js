import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Column } from './Column';
import { ErrorBanner } from './ErrorBanner';
import { IconCircle } from './IconCircle';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** A confirmation. Without `onConfirm` or without `onCancel` it is a notice with one button. */
export function Dialog({
  visible,
  icon,
  destructive = false,
  tone = destructive ? 'error' : 'info',
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  loading = false,
  confirmDisabled = false,
  error,
}) {
  const { t } = useTranslation();

  function handleDismiss() {
    if (!loading) {
      onCancel?.();
    }
  }

  if (!visible) {
    return null;
  }
  return (
    <Overlay justify="center" onClose={handleDismiss}>
      <View style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          <Column>
            <Column gap="xs" align="center">
              {Boolean(icon) && <IconCircle icon={icon} tone={tone} />}
              <Text role="heading" variant="heading" align="center" style={styles.title}>
                {title}
              </Text>
              {Boolean(message) && (
                <Text variant="small" color="textSecondary" align="center">
                  {message}
                </Text>
              )}
            </Column>
            {children}
            <ErrorBanner error={error} />
          </Column>
        </ScrollView>
        <ButtonRow>
          {Boolean(onCancel) && (
            <Button
              title={cancelLabel ?? t(onConfirm ? 'common.cancel' : 'common.close')}
              variant="neutral"
              onPress={handleDismiss}
            />
          )}
          {Boolean(onConfirm) && (
            <Button
              title={confirmLabel ?? t('common.confirm')}
              variant={destructive ? 'destructive' : 'primary'}
              loading={loading}
              disabled={confirmDisabled}
              onPress={() => onConfirm()}
            />
          )}
        </ButtonRow>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create((theme) => ({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    gap: theme.spacing.xl,
    width: '88%',
    maxWidth: theme.sizes.dialogMaxWidth,
    marginBottom: theme.spacing.xxxl,
    padding: theme.spacing.xxl,
    borderRadius: theme.radius.sheet,
    backgroundColor: theme.colors.surface,
  },
  title: { paddingTop: theme.spacing.sm },
}));
