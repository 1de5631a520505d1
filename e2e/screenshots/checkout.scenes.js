import { getButton, getText, setDevSwitch } from '../support/app';
import { addNumberRange } from '../support/arrange';
import { holdConfirmButton, openCheckout, pickProducts, pressNext } from './support/checkout';
import { test } from './support/fixtures';

const NOTE_LENGTH = 40;

test('A sale, from the picker to the change due', async ({ page, shop, scene }) => {
  await openCheckout({ page, account: shop.account, scene });
  await getButton(page, scene.t('checkout.addProduct', shop.products[0])).waitFor();
  await scene.capturePicture('checkout-cart-empty');

  await pickProducts({ page, shop, scene });
  await scene.capturePicture('checkout-picker');

  await scene.pressButton('common.back');
  await scene.pressButton('checkout.unlistedSale');
  await scene.capturePicture('checkout-cart');

  await pressNext({ page, scene });
  await scene.capturePicture('checkout-details-empty');

  await scene.pressButton('checkout.buyerFields.buyerTaxId.chip');
  await page.getByRole('radio', { name: scene.t('checkout.percentOff') }).click();
  await scene.fillField('checkout.buyerFields.buyerTaxId.label', '1234');
  await scene.fillField('checkout.discount', '120');
  await scene.capturePicture('checkout-details-invalid');

  await scene.fillField('checkout.discount', '10');
  await scene.fillField('checkout.buyerFields.buyerTaxId.label', '04595253');
  await pressNext({ page, scene });
  await scene.capturePicture('checkout-details-tax-id-dialog');

  await page.keyboard.press('Escape');
  await scene.pressButton('checkout.buyerFields.buyerTaxId.chip');
  await scene.pressButton('checkout.buyerFields.carrier.chip');
  await scene.pressButton('checkout.buyerFields.carrier.scan');
  await scene.capturePicture('checkout-details-carrier-scanner');

  await getButton(page, 'Carrier /AB12+34').click();
  await getButton(page, /^\$(500|[\d,]+000)$/)
    .first()
    .click();
  await scene.capturePicture('checkout-details');

  await pressNext({ page, scene });
  await scene.capturePicture('checkout-confirm');

  await holdConfirmButton({ page, scene });
  await scene.capturePicture('checkout-issued');

  await setDevSwitch(page, 'Airplane mode', true);
  await scene.pressButton('checkout.addProduct', shop.products[4]);
  await scene.capturePicture('checkout-cart-offline');
});

test('Editing and holding a cart', async ({ page, shop, shopData, scene }) => {
  await openCheckout({ page, account: shop.account, scene });
  await pickProducts({ page, shop, scene });
  await scene.pressButton('common.back');
  await getText(page, shop.products[0].name).first().click();
  await scene.capturePicture('checkout-cart-quantity');

  await scene.pressButton('common.save');
  await scene.pressButton('checkout.clearCart');
  await scene.capturePicture('checkout-cart-clear');

  await scene.pressButton('common.cancel');
  await scene.pressButton('checkout.holdSale');
  await scene.fillField(
    'checkout.note',
    shopData.selectText('Blue jacket', '藍色外套', NOTE_LENGTH),
  );
  await scene.capturePicture('checkout-cart-hold');

  await scene.pressButton('checkout.holdAndContinue');
  await scene.capturePicture('checkout-cart-held');

  await scene.pressButton('checkout.viewHeld');
  await scene.capturePicture('held-sales');

  await getButton(page, new RegExp(`^${scene.t('common.delete')}`)).click();
  await scene.capturePicture('held-sales-delete');

  await scene.pressButton('checkout.deleteHeld');
  await scene.capturePicture('held-sales-empty');
});

test('Checkout in a store without numbers or products', async ({ page, owner, scene }) => {
  await openCheckout({ page, account: owner.account, scene });
  await scene.waitForText('checkout.blocked');
  await scene.capturePicture('checkout-blocked');

  await addNumberRange(owner.api);
  await page.reload();
  await scene.waitForText('checkout.numbersLeft', { count: 50 });
  await scene.pressButton('checkout.pickProducts');
  await scene.capturePicture('checkout-picker-empty');

  await scene.pressButton('common.back');
  await scene.pressButton('checkout.unlistedSale');
  await scene.fillField('checkout.totalAmount', '12.5');
  await scene.capturePicture('checkout-cart-invalid');

  await scene.fillField('checkout.totalAmount', '120');
  await setDevSwitch(page, 'Exhausted numbers', true);
  await scene.waitForText('checkout.blocked');
  await scene.capturePicture('checkout-blocked-with-cart');
});
