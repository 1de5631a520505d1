import { chooseAccount, getButton, setDevSwitch, signIn } from '../support/app';
import { addBranchStore, swipeLeft } from '../support/products';
import { test } from './support/fixtures';

/** Finds the row whose title is `name`. */
function getRow(page, name) {
  return getButton(page, new RegExp(`^${name}`)).first();
}

test('Products of a new store', async ({ page, owner, scene }) => {
  await scene.captureQueryStates('products', '/products', async () => {
    await signIn(page, owner.account);
    await scene.openMenuEntry('Products');
  });
  await scene.waitForText('products.emptyTitle');
  await scene.capturePicture('products-empty');

  await scene.pressButton('products.addProduct');
  await scene.capturePicture('product-form-new');
  await scene.pressButton('common.save');
  await scene.capturePicture('product-form-invalid');
  await scene.pressButton('products.photo.add');
  await scene.capturePicture('product-form-photo');
  await scene.pressButton('common.close');
  await scene.pressButton('products.scanBarcode');
  await scene.capturePicture('product-form-scanner');
  await scene.pressButton('common.close');
  await scene.pressButton('common.close');

  await scene.pressButton('products.moreActions');
  await getRow(page, scene.t('categories.edit')).click();
  await scene.capturePicture('categories-empty');
  await scene.pressButton('categories.add');
  await scene.capturePicture('categories-add');
  await scene.fillField('categories.name', 'DIY');
  await scene.pressButton('common.save');
  await scene.pressButton('common.back');
  await getRow(page, 'DIY').click();
  await scene.capturePicture('product-list-empty');

  await scene.pressButton('products.addProduct');
  await scene.fillField('products.fields.name', 'LED');
  await scene.fillField('products.fields.price', '90');
  await scene.pressButton('common.close');
  await scene.capturePicture('product-form-discard');
  await scene.pressButton('common.keepEditing');
  await scene.pressButton('common.save');
  await scene.pressButton('products.moreActions');
  await scene.pressButton('categories.delete');
  await scene.capturePicture('categories-delete-last');
});

test('Product lists and categories', async ({ page, shop, shopData, scene }) => {
  const [{ name }] = shop.products;
  await signIn(page, shop.account);
  await scene.openMenuEntry('Products');
  await scene.waitForText('products.allProducts');
  await scene.capturePicture('products');

  await getRow(page, shopData.categoryNames[0]).click();
  await scene.capturePicture('product-list');
  await swipeLeft(getRow(page, name));
  await scene.capturePicture('product-list-swiped');
  await scene.pressButton('products.deleteItem', { name });
  await scene.capturePicture('product-list-delete');
  await scene.pressButton('common.cancel');
  await scene.fillField('products.searchPlaceholder', '4719999999999');
  await scene.capturePicture('product-list-no-match');
  await scene.pressButton('common.back');

  await scene.pressButton('products.moreActions');
  await getRow(page, scene.t('categories.edit')).click();
  await scene.capturePicture('categories');
  await getRow(page, shopData.categoryNames[0]).click();
  await scene.capturePicture('categories-menu');
  await scene.pressButton('categories.delete');
  await scene.capturePicture('categories-delete');
});

test('The product form of a chain', async ({ page, shop, shopData, scene }) => {
  const [product, otherProduct] = shop.products;
  const branch = await addBranchStore(shop, shopData.selectText('Station Branch', '站前店', 60));
  await shop.api.post('/catalog-copies', { targetStoreId: branch.id });
  await signIn(page, shop.account);
  await scene.openMenuEntry('Products');
  await scene.pressButton('products.moreActions');
  await scene.capturePicture('products-menu');
  await getRow(page, scene.t('products.chain.directions.to.title')).click();
  await scene.capturePicture('products-copy');
  await scene.pressButton('common.close');

  await getRow(page, shopData.categoryNames[0]).click();
  await getRow(page, product.name).click();
  await scene.capturePicture('product-form');
  await getRow(page, `${scene.t('products.fields.categoryName')}:`).click();
  await scene.capturePicture('product-form-category');
  await scene.pressButton('common.close');
  await scene.fillField('products.fields.barcode', otherProduct.barcode);
  await scene.scrollToText('products.inStock');
  await scene.capturePicture('product-form-stock');

  await setDevSwitch(page, 'Airplane mode', true);
  await scene.pressButton('common.save');
  await scene.waitForText('errors.NETWORK_UNAVAILABLE');
  await scene.scrollToText('products.chain.title');
  await scene.capturePicture('product-form-offline');
  await setDevSwitch(page, 'Airplane mode', false);
  await scene.pressButton('common.save');
  await scene.waitForText('errors.BARCODE_IN_USE', otherProduct);
  await scene.capturePicture('product-form-barcode-in-use');
});

test("A cashier's product list", async ({ page, scene }) => {
  await chooseAccount(page, 'Demo cashier');
  await scene.openMenuEntry('Products');
  await getRow(page, scene.t('products.allProducts')).click();
  await scene.capturePicture('product-list-cashier');
  await getButton(page, /\$\d/).first().click();
  await scene.capturePicture('product-list-cashier-details');
});
