import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FooterHint } from '../../components/FooterHint';
import { isCartEmpty } from '../../state/cart';
import { evaluateCartLines } from '../../state/evaluateCart';
import { formatMoney } from '../../utils/formatNumber';
import { FrequentProductChips } from './FrequentProductChips';
import { useIsNarrowScreen } from './useIsNarrowScreen';

// On a narrow screen, a larger subtotal leaves no room for the item count.
const MAX_NARROW_SUBTOTAL = 999_999;

export function CartFooter({ cart, isBlocked }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  // On a small phone, the whole footer and the keyboard would cover the focused field.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <>
      {!isKeyboardVisible && (
        <>
          <FrequentProductChips />
          <ButtonRow>
            <Button
              variant="secondary"
              icon={!isNarrow && 'barcode-outline'}
              title={t('common.scan')}
              onPress={() => navigation.navigate('CheckoutScanner')}
            />
            <Button
              variant="secondary"
              icon={!isNarrow && 'grid-outline'}
              title={t('checkout.pickProducts')}
              onPress={() => navigation.navigate('CheckoutPicker')}
            />
          </ButtonRow>
        </>
      )}
      {isCartEmpty(cart) ? (
        <Button disabled title={t('common.next')} />
      ) : (
        <NextButton cart={cart} isBlocked={isBlocked} />
      )}
    </>
  );
}

function NextButton({ cart, isBlocked }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const { subtotal, itemCount, errorCodes, isValid } = evaluateCartLines(cart);
  const hasUnlistedError = errorCodes.unlistedQty || errorCodes.unlistedAmount;
  const title =
    isNarrow && subtotal > MAX_NARROW_SUBTOTAL
      ? t('common.next')
      : `${t('common.next')} · ${t('checkout.itemCount', { count: itemCount })}`;

  return (
    <>
      {!isValid && (
        <FooterHint
          color="error"
          text={t(hasUnlistedError ? 'checkout.checkUnlistedSale' : `errors.${errorCodes.lines}`)}
        />
      )}
      <Button
        title={title}
        detail={formatMoney(subtotal)}
        disabled={isBlocked || !isValid}
        onPress={() => navigation.navigate('CheckoutDetails')}
      />
    </>
  );
}
