import { useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { FILL_STYLE, spacing } from '../styles/tokens';
import { GutterContext } from './GutterContext';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

/**
 * The frame of every screen: header, full-width `banner`, body, and a `footer` pinned above the
 * keyboard and the home indicator. `overlay` floats over the bottom of the body.
 */
export function Screen({
  banner,
  footer,
  overlay,
  scroll = true,
  onRefresh,
  children,
  ...headerProps
}) {
  const insets = useSafeAreaInsets();
  const Body = scroll ? ScrollingBody : FixedBody;

  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      {banner}
      <Body footer={footer} bottomInset={insets.bottom} onRefresh={onRefresh}>
        {children}
      </Body>
      {Boolean(overlay) && <View style={styles.overlay(insets.bottom)}>{overlay}</View>}
    </View>
  );
}

function ScrollingBody({ footer, bottomInset, onRefresh, children }) {
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        // Leaves room for the footer, and for the error text under the focused field.
        bottomOffset={footerHeight - bottomInset + 2 * spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View style={styles.content}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

function FixedBody({ footer, bottomInset, children }) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={FILL_STYLE}
    >
      <View style={FILL_STYLE}>
        <GutterContext value={false}>{children}</GutterContext>
      </View>
      <ScreenFooter>{footer}</ScreenFooter>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.screen },
  content: {
    flexGrow: 1,
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.lg,
    paddingHorizontal: theme.spacing.xl,
  },
  overlay: (bottomInset) => ({
    position: 'absolute',
    left: theme.spacing.xl,
    right: theme.spacing.xl,
    bottom: theme.spacing.md + bottomInset,
  }),
}));
