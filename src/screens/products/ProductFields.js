import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { BarcodeScannerSheet } from './BarcodeScannerSheet';
import { CategoryField } from './CategoryField';
import { PhotoField } from './PhotoField';

const AMOUNT_PROPS = { prefix: '$', keyboardType: 'number-pad' };
const CODE_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  keyboardType: 'ascii-capable',
};

export function ProductFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const [isScanning, setIsScanning] = useState(false);
  const getFieldProps = (name) => ({ control, name, label: t(`products.fields.${name}`) });
  const placeholder = t('products.optional');

  const scanButton = (
    <IconButton
      icon="scan-outline"
      color="accent"
      label={t('products.scanBarcode')}
      onPress={() => setIsScanning(true)}
    />
  );

  return (
    <>
      <Card>
        <Row align="flex-start">
          <PhotoField
            control={control}
            previewUri={form.pickedPhoto?.uri}
            onChange={form.setPhoto}
          />
          <FormTextField {...getFieldProps('name')} style={styles.cell} />
        </Row>
        <Row align="flex-start">
          <FormTextField
            {...getFieldProps('price')}
            {...AMOUNT_PROPS}
            hint={t('products.hints.price')}
            style={styles.cell}
          />
          <FormTextField
            {...getFieldProps('cost')}
            {...AMOUNT_PROPS}
            placeholder={placeholder}
            hint={t('products.hints.cost')}
            style={styles.cell}
          />
        </Row>
        <CategoryField control={control} onAdded={({ id }) => form.setField('categoryId', id)} />
      </Card>
      <Card>
        <FormTextField
          {...getFieldProps('barcode')}
          {...CODE_PROPS}
          placeholder={placeholder}
          trailing={scanButton}
        />
        <FormTextField {...getFieldProps('sku')} {...CODE_PROPS} placeholder={placeholder} />
      </Card>
      <BarcodeScannerSheet
        visible={isScanning}
        onScan={(barcode) => form.setField('barcode', barcode)}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
});
