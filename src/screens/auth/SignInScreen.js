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

// No account can accept such an invite, so the next attempt signs in without it.
const UNUSABLE_INVITE_ERROR_CODES = ['INVITE_CODE_INVALID', 'INVITE_EXPIRED', 'INVITE_NOT_FOUND'];

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isExpired } = useSession();
  const inviteCode = route.params?.code;
  const signIn = useGoogleSignIn();

  function dropInvite() {
    navigation.setParams({ code: undefined });
  }

  function startSignIn() {
    signIn.mutate(inviteCode, {
      onError: (error) => UNUSABLE_INVITE_ERROR_CODES.includes(error.code) && dropInvite(),
    });
  }

  return (
    <View style={styles.screen(insets.top, insets.bottom)}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }}>
        <AppIntroduction />
      </ScrollView>
      <Column gap="sm" style={styles.actions}>
        {isExpired && signIn.isIdle && <Banner message={t('auth.sessionExpired')} />}
        {Boolean(inviteCode) && (
          <Banner
            icon="mail-open-outline"
            message={t('auth.pendingInvite')}
            action={{ label: t('auth.skipInvite'), onPress: dropInvite }}
          />
        )}
        <ErrorBanner error={signIn.error} onRetry={startSignIn} />
        <Button
          icon="logo-google"
          title={t('auth.continueWithGoogle')}
          loading={signIn.isPending}
          onPress={startSignIn}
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
