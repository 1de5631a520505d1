import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../components/BottomSheet';
import { DisplayPreferences } from '../screens/settings/DisplayPreferences';
import { MenuItem } from './MenuItem';

/** Offers this phone's language and appearance to a cashier, who cannot open Settings. */
export function DisplayMenuItem() {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <MenuItem icon="language" label={t('menu.display')} onPress={() => setIsSheetVisible(true)} />
      <BottomSheet
        visible={isSheetVisible}
        title={t('menu.display')}
        onClose={() => setIsSheetVisible(false)}
      >
        <DisplayPreferences />
      </BottomSheet>
    </>
  );
}
