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
  // Overlaps the list's top padding, so that scrolled rows keep a gap to the field.
  field: {
    zIndex: 1,
    marginBottom: -theme.spacing.md,
    paddingTop: theme.spacing.lg,
    paddingBottom: theme.spacing.sm,
    paddingHorizontal: theme.spacing.xl,
    backgroundColor: theme.colors.screen,
  },
}));
