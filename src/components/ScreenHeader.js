import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Divider } from './Divider';
import { IconButton } from './IconButton';
import { Text } from './Text';

// The header is pinned, so a larger scale would leave too little room for the content.
const MAX_HEADER_FONT_SCALE = 1.3;

export function ScreenHeader({ title, subtitle, leading = 'back', actions = [], step }) {
  const insets = useSafeAreaInsets();
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };

  return (
    <View style={styles.header(insets.top)}>
      <View style={styles.bar}>
        {leading !== 'none' && <LeadingButton type={leading} />}
        <View style={styles.titles(leading)}>
          <Text role="heading" variant="title" {...lineProps}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary" style={styles.subtitle} {...lineProps}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </View>
      {step ? <StepIndicator {...step} /> : <Divider />}
    </View>
  );
}

function LeadingButton({ type }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (type === 'menu') {
    const openMenu = () => navigation.navigate('SideMenu');
    return <IconButton icon="menu" label={t('common.openMenu')} onPress={openMenu} />;
  }
  return (
    <IconButton
      icon={type === 'close' ? 'close' : 'arrow-back'}
      label={t(`common.${type}`)}
      onPress={() => navigation.goBack()}
    />
  );
}

/** `index` is the current step, counted from 1. */
function StepIndicator({ index, count }) {
  return (
    <View style={styles.steps}>
      {Array.from({ length: count }, (_, stepIndex) => (
        <View key={stepIndex} style={styles.step(stepIndex < index)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: (topInset) => ({ paddingTop: topInset, backgroundColor: theme.colors.surface }),
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: theme.sizes.header,
    paddingHorizontal: theme.spacing.sm,
  },
  titles: (leading) => ({
    flex: 1,
    paddingHorizontal: leading === 'none' ? theme.spacing.md : theme.spacing.xs,
  }),
  subtitle: { marginTop: -theme.spacing.xs / 2 },
  steps: { flexDirection: 'row', gap: theme.spacing.xs / 2 },
  step: (isReached) => ({
    flex: 1,
    height: theme.spacing.xs,
    backgroundColor: isReached ? theme.colors.primary : theme.colors.divider,
  }),
}));
