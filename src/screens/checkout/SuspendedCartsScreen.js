import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Dialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCartActions, useCartEvaluation, useSuspendedCarts } from '../../hooks/useCart';
import { useFormat } from '../../hooks/useFormat';
import { formatMoney } from '../../utils/formatNumber';

export function SuspendedCartsScreen({ navigation }) {
  const { t } = useTranslation();
  const carts = useSuspendedCarts();
  const { resumeCart, removeSuspendedCart } = useCartActions();
  const [cartIdToDelete, setCartIdToDelete] = useState(null);

  function handleResume(cart) {
    navigation.goBack();
    resumeCart(cart);
  }

  function confirmDelete() {
    removeSuspendedCart(cartIdToDelete);
    setCartIdToDelete(null);
  }

  return (
    <Screen title={t('checkout.heldSales')}>
      {carts.map((cart) => (
        <SuspendedCartCard
          key={cart.id}
          cart={cart}
          onResume={() => handleResume(cart)}
          onDelete={() => setCartIdToDelete(cart.id)}
        />
      ))}
      {carts.length === 0 && (
        <EmptyState
          icon="pause-circle-outline"
          title={t('checkout.noHeldSales')}
          action={{ label: t('checkout.backToCart'), onPress: () => navigation.goBack() }}
        />
      )}
      <Dialog
        visible={cartIdToDelete !== null}
        destructive
        icon="trash-outline"
        title={t('checkout.deleteHeldTitle')}
        message={t('checkout.clearMessage')}
        confirmLabel={t('checkout.deleteHeld')}
        onConfirm={confirmDelete}
        onCancel={() => setCartIdToDelete(null)}
      />
    </Screen>
  );
}

function SuspendedCartCard({ cart, onResume, onDelete }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { sale, totals } = useCartEvaluation(cart);
  const name = cart.note.trim() || t('checkout.heldSale');

  return (
    <Card>
      <Row align="flex-start">
        <Column gap="none" flex>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="small" color="textSecondary">
            {formatDateTime(cart.suspendedAt)}
          </Text>
        </Column>
        <Text variant="figureLarge">{formatMoney(totals.total)}</Text>
      </Row>
      <Text variant="small" color="textOnFill" numberOfLines={3}>
        {sale.lines.map((line) => `${line.name} × ${line.qty}`).join(t('checkout.listSeparator'))}
      </Text>
      <ButtonRow>
        <Button
          compact
          variant="neutral"
          title={t('common.delete')}
          aria-label={t('checkout.deleteNamed', { name })}
          onPress={onDelete}
        />
        <Button
          compact
          variant="secondary"
          title={t('checkout.resume')}
          aria-label={t('checkout.resumeNamed', { name })}
          onPress={onResume}
        />
      </ButtonRow>
    </Card>
  );
}
