import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from './EmptyState';

/** Replaces `children` with a recovery screen after a render error, and remounts them on request. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (this.state.hasError) {
      return <RecoveryView onRecover={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

function RecoveryView({ onRecover }) {
  const { t } = useTranslation();

  return (
    <View style={styles.screen}>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('common.recoveryTitle')}
        message={t('common.recoveryMessage')}
        action={{ label: t('common.recover'), icon: 'refresh', onPress: onRecover }}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, padding: theme.spacing.xl, backgroundColor: theme.colors.screen },
}));
