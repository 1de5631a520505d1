import { useIsFocused } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useCart, useLastInvoice, useSaleCount } from '../../hooks/useCart';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useSaleReadiness } from '../../hooks/useNumbers';
import { useCurrentShift } from '../../hooks/useShifts';
import { isCartEmpty } from '../../state/cart';
import { OfflineStrip } from '../home/OfflineStrip';
import { CartFooter } from './CartFooter';
import { CartLines } from './CartLines';
import { CheckoutStep } from './CheckoutStep';
import { ClearCartDialog } from './ClearCartDialog';
import { LastSaleCard } from './LastSaleCard';
import { BlockedNotice, LowNumbersBanner } from './NumberNotices';
import { QuantitySheet } from './QuantitySheet';
import { SuspendCartSheet } from './SuspendCartSheet';
import { SuspendedCartsBanner } from './SuspendedCartsBanner';
import { UnlistedSaleCard } from './UnlistedSaleCard';

// Issuing changes `readiness` while Step 3 covers this step, and that render would delay the sale.
const MemoizedCartStep = memo(CartStep, (previousProps, { isCovered }) => isCovered);

export function CartScreen() {
  const isFocused = useIsFocused();
  const readiness = useSaleReadiness();
  const saleCount = useSaleCount();
  // This screen stays mounted below the later steps, so the lock covers all of checkout.
  useKeepAwake();
  // Loads the open shift now, so that Step 3 has it without waiting for the network.
  useCurrentShift();

  // The key resets the scroll positions after a sale, so that its change due is in view.
  return <MemoizedCartStep key={saleCount} readiness={readiness} isCovered={!isFocused} />;
}

function CartStep({ readiness }) {
  const { t } = useTranslation();
  const cart = useCart();
  const lastInvoice = useLastInvoice();
  const [openOverlay, setOpenOverlay] = useState(null);
  const [editedLine, setEditedLine] = useState(null);
  const [isUnlistedOpen, setIsUnlistedOpen] = useState(cart.unlistedAmount !== '');
  const isEmpty = isCartEmpty(cart);
  const isBlocked = !readiness.canSell && !readiness.isChecking;
  const showsEditor = !(isBlocked && isEmpty);
  const closeOverlay = () => setOpenOverlay(null);

  const actions = [
    {
      icon: 'pause-circle-outline',
      label: t('checkout.holdSale'),
      onPress: () => setOpenOverlay('suspend'),
    },
    {
      icon: 'trash-outline',
      label: t('checkout.clearCart'),
      onPress: () => setOpenOverlay('clear'),
    },
  ];

  return (
    <CheckoutStep
      index={1}
      title={t('checkout.title')}
      stepName={t('checkout.cart')}
      leading="menu"
      actions={isEmpty ? [] : actions}
      banner={<OfflineStrip />}
      footer={showsEditor && <CartFooter cart={cart} isBlocked={isBlocked} />}
    >
      {lastInvoice && <LastSaleCard invoice={lastInvoice} />}
      {isBlocked && <BlockedNotice readiness={readiness} fillsScreen={isEmpty} />}
      {readiness.canSell && readiness.isLow && (
        <LowNumbersBanner count={readiness.remainingCount} />
      )}
      <SuspendedCartsBanner />
      <CartLines lines={cart.lines} onEdit={setEditedLine} />
      {showsEditor && isEmpty && !isUnlistedOpen && (
        <EmptyState
          icon="cart-outline"
          title={t(lastInvoice ? 'checkout.readyForNext' : 'checkout.readyToSell')}
          message={t('checkout.emptyMessage')}
        />
      )}
      {showsEditor && (
        <UnlistedSaleCard cart={cart} isOpen={isUnlistedOpen} onToggle={setIsUnlistedOpen} />
      )}
      {editedLine && <QuantitySheet line={editedLine} onClose={() => setEditedLine(null)} />}
      <SuspendCartSheet cart={cart} visible={openOverlay === 'suspend'} onClose={closeOverlay} />
      <ClearCartDialog visible={openOverlay === 'clear'} onClose={closeOverlay} />
    </CheckoutStep>
  );
}
