import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ActionSheet } from '../../components/ActionSheet';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../hooks/useToast';
import { sizes } from '../../styles/tokens';
import { ProductAvatar } from './ProductAvatar';

export function PhotoField({ control, previewUri, onChange }) {
  const { t } = useTranslation();
  const { photos, systemSettings } = useServices();
  const toast = useToast();
  const [name, categoryId, photoId] = useWatch({
    control,
    name: ['name', 'categoryId', 'photoId'],
  });
  const [promptName, setPromptName] = useState(null);
  const closePrompt = () => setPromptName(null);

  async function pickPhoto(source) {
    try {
      const photo = await photos.pickPhoto(source);
      if (photo) onChange(photo);
    } catch (error) {
      if (error.code === 'PHOTO_PERMISSION_DENIED') setPromptName('permission');
      else toast.showError(t('errors.PHOTO_INVALID'));
    }
  }

  function openSettings() {
    closePrompt();
    systemSettings.openAppSettings();
  }

  const actions = [
    {
      icon: 'camera-outline',
      label: t('products.photo.camera'),
      onPress: () => pickPhoto('camera'),
    },
    {
      icon: 'images-outline',
      label: t('products.photo.library'),
      onPress: () => pickPhoto('library'),
    },
    photoId && {
      icon: 'trash-outline',
      label: t('products.photo.remove'),
      destructive: true,
      onPress: () => onChange(null),
    },
  ];

  return (
    <>
      <Touchable
        aria-label={t(photoId ? 'products.photo.change' : 'products.photo.add')}
        onPress={() => setPromptName('source')}
      >
        <ProductAvatar
          product={{ name, categoryId, photoId }}
          size="large"
          previewUri={previewUri}
        />
        <View style={styles.cameraBadge}>
          <Icon name="camera" size={sizes.iconSmall} color="onSolid" />
        </View>
      </Touchable>
      <ActionSheet
        visible={promptName === 'source'}
        title={t('products.photo.title')}
        actions={actions.filter(Boolean)}
        onClose={closePrompt}
      />
      <Dialog
        visible={promptName === 'permission'}
        icon="camera-outline"
        title={t('products.photo.cameraOffTitle')}
        message={t('errors.PHOTO_PERMISSION_DENIED')}
        confirmLabel={t('products.photo.openSettings')}
        onConfirm={openSettings}
        onCancel={closePrompt}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  cameraBadge: {
    position: 'absolute',
    right: -theme.spacing.xs,
    bottom: -theme.spacing.xs,
    padding: theme.spacing.md / 2,
    borderWidth: theme.sizes.selectedBorder,
    borderColor: theme.colors.surface,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.primary,
  },
}));
