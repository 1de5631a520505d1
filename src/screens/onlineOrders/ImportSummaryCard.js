import { sumBy } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { HeroAmount } from '../../components/HeroAmount';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { ShippingDialog } from './ShippingDialog';

export function ImportSummaryCard({ orders, collectsShipping }) {
  const { t } = useTranslation();
  const readyOrders = orders.filter((order) => order.status === 'ready');

  if (readyOrders.length > 0) {
    return <ReadySummaryCard orders={readyOrders} collectsShipping={collectsShipping} />;
  }
  const invoices = orders
    .map((order) => order.invoice)
    .filter((invoice) => invoice?.status === 'issued');
  return (
    <Card>
      <HeroAmount
        label={t('onlineOrders.invoicedOrders', { count: invoices.length })}
        amount={sumBy(invoices, (invoice) => invoice.total)}
        caption={t('onlineOrders.nothingReady')}
      />
    </Card>
  );
}

function ReadySummaryCard({ orders, collectsShipping }) {
  const { t } = useTranslation();
  const [isEditingShipping, setIsEditingShipping] = useState(false);

  return (
    <Card gap="xs" style={styles.readyCard}>
      <HeroAmount
        label={t('onlineOrders.readyOrders', { count: orders.length })}
        amount={sumBy(orders, (order) => order.total)}
      />
      <Divider dashed />
      <Row>
        <Column flex>
          <Text variant="small" color="textSecondary">
            {t(
              collectsShipping
                ? 'onlineOrders.shipping.included'
                : 'onlineOrders.shipping.excluded',
            )}
          </Text>
        </Column>
        <TextButton
          title={t('onlineOrders.shipping.change')}
          onPress={() => setIsEditingShipping(true)}
        />
      </Row>
      {(isEditingShipping || collectsShipping === null) && (
        <ShippingDialog savedValue={collectsShipping} onClose={() => setIsEditingShipping(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  readyCard: { paddingBottom: theme.spacing.xs },
}));
