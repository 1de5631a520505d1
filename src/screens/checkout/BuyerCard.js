import {
  BUYER_FIELDS,
  carrierSchema,
  donationCodeSchema,
  hasValidTaxIdChecksum,
  normalizeTypedCode,
} from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useCartActions } from '../../hooks/useCart';
import { ScannerSheet } from '../scanner/ScannerSheet';
import { CartTextField } from './CartTextField';

const SCANNED_CODE_SCHEMAS = { carrier: carrierSchema, donationCode: donationCodeSchema };

export function BuyerCard({ cart, errorCodes }) {
  const { t } = useTranslation();
  const { setBuyerFieldEnabled } = useCartActions();
  const isEnabled = (field) => cart.buyerFields.includes(field);

  return (
    <Card gap="sm">
      <Text variant="bodyStrong">{t('checkout.buyer')}</Text>
      <ChipRow mode="fill">
        {BUYER_FIELDS.map((field) => (
          <Chip
            key={field}
            compact
            label={t(`checkout.buyerFields.${field}.chip`)}
            selected={isEnabled(field)}
            onPress={() => setBuyerFieldEnabled(field, !isEnabled(field))}
          />
        ))}
      </ChipRow>
      {BUYER_FIELDS.filter(isEnabled).map((field) => (
        <BuyerField key={field} cart={cart} field={field} errorCodes={errorCodes} />
      ))}
    </Card>
  );
}

function BuyerField({ cart, field, errorCodes }) {
  const { t } = useTranslation();
  const code = normalizeTypedCode(cart[field]);
  const label = t(`checkout.buyerFields.${field}.label`);
  const isTaxId = field === 'buyerTaxId';
  const isVerified = isTaxId ? hasValidTaxIdChecksum(code) : code !== '' && !errorCodes[field];

  const trailing = (
    <Row gap="none" justify="center" style={styles.trailing}>
      {isVerified && <Icon name="checkmark-circle" color="success" />}
      {!isTaxId && <ScanCodeButton field={field} />}
    </Row>
  );

  return (
    <CartTextField
      cart={cart}
      name={field}
      errorCodes={errorCodes}
      // A single field is labeled by the selected chip above it.
      label={cart.buyerFields.length > 1 && label}
      aria-label={label}
      placeholder={t(`checkout.buyerFields.${field}.placeholder`)}
      hint={field === 'donationCode' && t('checkout.donationHint')}
      keyboardType={field === 'carrier' ? 'ascii-capable' : 'number-pad'}
      autoCapitalize="characters"
      autoCorrect={false}
      autoFocus={isTaxId && code === ''}
      trailing={trailing}
    />
  );
}

function ScanCodeButton({ field }) {
  const { t } = useTranslation();
  const { setFields } = useCartActions();
  const [isScanning, setIsScanning] = useState(false);
  const title = t(`checkout.buyerFields.${field}.scan`);

  function handleCode(text) {
    const { data: code } = SCANNED_CODE_SCHEMAS[field].safeParse(text);
    if (!code) {
      return { status: 'rejected', message: t(`checkout.buyerFields.${field}.mismatch`) };
    }
    setFields({ [field]: code });
    setIsScanning(false);
    return { status: 'accepted' };
  }

  return (
    <>
      <IconButton
        icon="scan-outline"
        color="accent"
        label={title}
        onPress={() => setIsScanning(true)}
      />
      <ScannerSheet
        visible={isScanning}
        title={title}
        hint={t('checkout.scanBuyerHint')}
        onCode={handleCode}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  trailing: { minWidth: theme.sizes.touchTarget },
}));
