import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Column } from '../../components/Column';
import { FormTextField } from '../../components/FormTextField';
import { ListCard } from '../../components/ListCard';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useProduct } from '../../hooks/useCatalog';
import { formatNumber } from '../../utils/formatNumber';
import { StockAdjustDialog } from '../stock/StockAdjustDialog';
import { FormSwitchRow } from './FormSwitchRow';
import { StockBadge } from './StockBadge';

/** The track-stock switch, with a new product's opening stock or a saved product's balance. */
export function ProductStockFields({ control, productId }) {
  const { t } = useTranslation();
  const trackStock = useWatch({ control, name: 'trackStock' });
  const product = useProduct(productId);
  const stockError = useController({ control, name: 'stock' }).fieldState.error;

  return (
    <ListCard>
      <FormSwitchRow control={control} name="trackStock" />
      {!productId && (trackStock || stockError) && (
        <FormTextField
          control={control}
          name="stock"
          label={t('products.fields.stock')}
          placeholder="0"
          keyboardType="number-pad"
          style={styles.block}
        />
      )}
      {trackStock && product?.trackStock && <CurrentStock product={product} />}
    </ListCard>
  );
}

function CurrentStock({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAdjusting, setIsAdjusting] = useState(false);

  return (
    <Column style={styles.block}>
      <Row justify="space-between">
        <Text color="textSecondary">{t('products.inStock')}</Text>
        <Row>
          <StockBadge product={product} />
          <Text variant="figureDisplay">{formatNumber(product.stock)}</Text>
        </Row>
      </Row>
      <ButtonRow>
        <Button
          compact
          variant="neutral"
          title={t('products.stockHistory')}
          onPress={() => navigation.navigate('StockHistory', { productId: product.id })}
        />
        <Button
          compact
          variant="secondary"
          title={t('products.adjustStock')}
          onPress={() => setIsAdjusting(true)}
        />
      </ButtonRow>
      <StockAdjustDialog
        product={isAdjusting ? product : null}
        onClose={() => setIsAdjusting(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  block: { padding: theme.spacing.lg },
}));
