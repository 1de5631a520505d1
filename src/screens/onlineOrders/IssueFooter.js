import { sumBy } from '@palmtill/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ProgressBar } from '../../components/ProgressBar';
import { ValueRow } from '../../components/ValueRow';
import { useDeviceNumbers } from '../../hooks/useNumbers';
import { formatMoney, formatNumber } from '../../utils/formatNumber';
import { HoldToConfirmButton } from '../checkout/HoldToConfirmButton';
import { groupOrdersByStatus } from './orderGroups';

export function IssueFooter({
  orderImport: { orders, collectsShipping, availableNumberCount },
  issuing,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const availableCount = availableNumberCount + useDeviceNumbers().heldCount;
  const readyOrders = groupOrdersByStatus(orders).ready;
  const orderKeys = readyOrders.map((order) => order.orderKey);
  const total = sumBy(readyOrders, (order) => order.total);

  if (issuing.isPending) {
    return (
      <IssueProgress
        issuedCount={issuing.issuedCount}
        totalCount={issuing.variables.orderKeys.length}
      />
    );
  }
  if (availableCount < orderKeys.length) {
    const details = { requiredCount: orderKeys.length, availableCount };
    return (
      <>
        <ErrorBanner error={{ code: 'NOT_ENOUGH_NUMBERS', details }} />
        <Button
          title={t('onlineOrders.addNumbers')}
          onPress={() => navigation.navigate('NumberRangeForm')}
        />
      </>
    );
  }
  return (
    <>
      <ErrorBanner error={issuing.error} />
      <HoldToConfirmButton
        dialogTitle={t('onlineOrders.issueTitle', {
          count: orderKeys.length,
          total: formatMoney(total),
        })}
        hint={t('onlineOrders.holdHint', { count: orderKeys.length })}
        onConfirm={() => issuing.mutate({ orderKeys, collectsShipping })}
      />
    </>
  );
}

function IssueProgress({ issuedCount, totalCount }) {
  const { t } = useTranslation();
  const label = t('onlineOrders.issuing');

  return (
    <Column aria-live="polite">
      <ValueRow
        strong
        label={label}
        value={`${formatNumber(issuedCount)} / ${formatNumber(totalCount)}`}
      />
      <ProgressBar label={label} value={issuedCount / totalCount} />
    </Column>
  );
}
