import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { SearchField } from '../../components/SearchField';
import { BarcodeScannerSheet } from './BarcodeScannerSheet';

export function ProductSearchBar({ value, onChangeText }) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);

  return (
    <>
      <SearchField
        placeholder={t('products.searchPlaceholder')}
        value={value}
        onChangeText={onChangeText}
        onScan={() => setIsScanning(true)}
        style={styles.field}
      />
      <BarcodeScannerSheet
        visible={isScanning}
        onScan={onChangeText}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { paddingTop: theme.spacing.lg, paddingHorizontal: theme.spacing.xl },
}));
