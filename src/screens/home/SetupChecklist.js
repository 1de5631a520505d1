import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useSetupSteps } from '../../hooks/useSetupSteps';
import { sizes } from '../../styles/tokens';

export function SetupChecklist() {
  const { t } = useTranslation();
  const { steps, isVisible, canDismiss, dismissSteps } = useSetupSteps();
  const doneCount = steps.filter((step) => step.isDone).length;

  if (!isVisible) {
    return null;
  }
  return (
    <ListCard>
      <Column gap="sm" style={styles.header}>
        <Row justify="space-between" wrap>
          <Text role="heading" variant="bodyStrong">
            {t('home.setup.title')}
          </Text>
          <Text variant="small" color="textSecondary">
            {t('home.setup.progress', { doneCount, stepCount: steps.length })}
          </Text>
        </Row>
        <ProgressBar value={doneCount / steps.length} label={t('home.setup.title')} />
      </Column>
      {steps.map((step) => (
        <StepRow key={step.name} step={step} />
      ))}
      {canDismiss && <TextButton title={t('home.setup.dismiss')} onPress={dismissSteps} />}
    </ListCard>
  );
}

function StepRow({ step }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`home.setup.${step.name}`);

  if (step.isDone) {
    return (
      <ListRow
        accessible
        aria-label={`${title}, ${t('common.done')}`}
        title={title}
        leading={<Icon name="checkmark-circle" size={sizes.iconLarge} color="success" />}
      />
    );
  }
  return (
    <ListRow
      chevron
      icon="ellipse-outline"
      title={title}
      subtitle={t(`home.setup.${step.name}Hint`)}
      onPress={() => navigation.navigate(step.routeName)}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { padding: theme.spacing.lg },
}));
