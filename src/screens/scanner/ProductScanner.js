import { productFieldSchemas } from '@palmtill/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Column } from '../../components/Column';
import { Dialog } from '../../components/Dialog';
import { Screen } from '../../components/Screen';
import { useIsOwner } from '../../hooks/useActiveStore';
import { useCatalogActions } from '../../hooks/useCatalog';
import { SUMMARY_BAR_INSET } from '../checkout/SummaryBar';
import { ManualEntry } from './ManualEntry';
import { useScanner } from './useScanner';
import { Viewfinder } from './Viewfinder';

const URL_PATTERN = /^https?:\/\//i;

// Packaging often has a QR code beside the barcode, which must not interrupt the scanning.
function isPossibleBarcode(text) {
  return !URL_PATTERN.test(text) && productFieldSchemas.barcode.safeParse(text).success;
}

/**
 * A screen that scans products continuously. `onProduct(product)` returns the confirmation text, or
 * throws an error with a `code`. `onOtherCode(text)` may accept a non-product code by returning text.
 */
export function ProductScanner({ onProduct, onOtherCode, isPaused, overlay, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { findProductByBarcode, refreshCatalog } = useCatalogActions();
  const [unknownCode, setUnknownCode] = useState(null);
  const newProductBarcode = useRef(null);
  const scanner = useScanner({ onCode: handleCode, isPaused: isPaused || unknownCode !== null });

  async function handleCode(text) {
    const product = findProductByBarcode(text);
    const message = product ? await onProduct(product) : onOtherCode?.(text);
    if (product || message) {
      return { status: 'accepted', message };
    }
    if (!isPossibleBarcode(text)) {
      return { status: 'ignored', message: t('scanner.notProductCode') };
    }
    setUnknownCode(text);
    // Another phone may have just added the product; the next scan then finds it.
    refreshCatalog();
    return { status: 'rejected' };
  }

  function openProductForm() {
    newProductBarcode.current = unknownCode;
    setUnknownCode(null);
    navigation.navigate('ProductForm', { barcode: unknownCode });
  }

  useEffect(() =>
    navigation.addListener('focus', () => {
      const barcode = newProductBarcode.current;
      newProductBarcode.current = null;
      if (barcode && findProductByBarcode(barcode)) {
        scanner.submitCode(barcode);
      }
    }),
  );

  return (
    <Screen
      title={t('common.scan')}
      leading="close"
      actions={scanner.actions}
      scroll={false}
      overlay={overlay}
      footer={footer}
    >
      {scanner.showsCamera && <Viewfinder scanner={scanner} hint={t('scanner.productHint')} />}
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column style={styles.content}>
          {!scanner.showsCamera && <ManualEntry scanner={scanner} />}
          {children}
        </Column>
      </ScrollView>
      <UnknownCodeDialog
        code={unknownCode}
        onCreate={openProductForm}
        onClose={() => setUnknownCode(null)}
      />
    </Screen>
  );
}

function UnknownCodeDialog({ code, onCreate, onClose }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();

  return (
    <Dialog
      visible={code !== null}
      icon="barcode-outline"
      tone="warning"
      title={t('scanner.unknownTitle')}
      message={t(isOwner ? 'scanner.unknownMessage' : 'scanner.unknownAskOwner', { code })}
      confirmLabel={t('scanner.createProduct')}
      onConfirm={isOwner ? onCreate : undefined}
      onCancel={onClose}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  content: {
    paddingTop: theme.spacing.lg,
    paddingHorizontal: theme.spacing.xl,
    paddingBottom: SUMMARY_BAR_INSET,
  },
}));
