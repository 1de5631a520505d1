import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

const STEP_COUNT = 3;

/** A `Screen` whose header shows the progress through checkout. */
export function CheckoutStep({ index, stepName, ...screenProps }) {
  const { t } = useTranslation();
  const progress = t('checkout.stepProgress', { index, stepCount: STEP_COUNT });

  return (
    <Screen
      subtitle={stepName ? `${progress} · ${stepName}` : progress}
      step={{ index, count: STEP_COUNT }}
      {...screenProps}
    />
  );
}
