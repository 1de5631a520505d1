import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { sizes } from '../../styles/tokens';

const FEATURES = [
  { key: 'scan', icon: 'barcode-outline' },
  { key: 'invoice', icon: 'receipt-outline' },
  { key: 'stock', icon: 'cube-outline' },
];

export function AppIntroduction() {
  const { t } = useTranslation();

  return (
    <View style={styles.introduction}>
      <View style={styles.topSpacer} />
      <Logo size={sizes.iconCircleLarge} />
      <View style={styles.title}>
        <Text role="heading" variant="hero">
          {t('common.appName')}
        </Text>
        <Text color="textSecondary">{t('auth.tagline')}</Text>
      </View>
      <View style={styles.middleSpacer} />
      <Column gap="lg">
        {FEATURES.map(({ key, icon }) => (
          <Row key={key} gap="lg">
            <View style={styles.iconTile}>
              <Icon name={icon} size={sizes.iconLarge} color="info" />
            </View>
            <Column gap="none" flex>
              <Text variant="bodyStrong">{t(`auth.features.${key}.title`)}</Text>
              <Text variant="small" color="textSecondary">
                {t(`auth.features.${key}.detail`)}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
      <View style={styles.bottomSpacer} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  introduction: {
    flexGrow: 1,
    paddingTop: theme.spacing.xxl,
    paddingHorizontal: theme.spacing.xxl,
  },
  topSpacer: { flexGrow: 4 },
  middleSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 6 },
  title: { paddingTop: theme.spacing.md, paddingBottom: theme.spacing.xl },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    borderRadius: theme.radius.input,
    backgroundColor: theme.tones.info.tint,
  },
}));
