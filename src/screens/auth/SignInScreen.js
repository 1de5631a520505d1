import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { ErrorBanner } from '../../components/ErrorBanner';
import { TextButton } from '../../components/TextButton';
import { useGoogleSignIn } from '../../hooks/useGoogleSignIn';
import { usePreferences } from '../../hooks/usePreferences';
import { useSession } from '../../hooks/useSession';
import { AppIntroduction } from './AppIntroduction';

export function SignInScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isExpired } = useSession();
  const signIn = useGoogleSignIn();

  return (
    <View style={styles.screen(insets.top, insets.bottom)}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }}>
        <AppIntroduction />
      </ScrollView>
      <Column gap="sm" style={styles.actions}>
        {isExpired && signIn.isIdle && <Banner message={t('auth.sessionExpired')} />}
        <ErrorBanner error={signIn.error} onRetry={signIn.mutate} />
        <Button
          icon="logo-google"
          title={t('auth.continueWithGoogle')}
          loading={signIn.isPending}
          onPress={() => signIn.mutate()}
        />
        <LanguageButton />
      </Column>
    </View>
  );
}

function LanguageButton() {
  const { t } = useTranslation();
  const { language, setLanguage } = usePreferences();
  const otherLanguage = language === 'en' ? 'zh-TW' : 'en';

  return (
    <TextButton
      title={t('settings.languageName', { lng: otherLanguage })}
      onPress={() => setLanguage(otherLanguage)}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: (topInset, bottomInset) => ({
    flex: 1,
    paddingTop: topInset,
    paddingBottom: bottomInset,
    backgroundColor: theme.colors.surface,
  }),
  actions: { paddingHorizontal: theme.spacing.xxl, paddingVertical: theme.spacing.md },
}));
