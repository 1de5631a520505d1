import { Image } from 'expo-image';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useProductAppearance } from '../../hooks/useProductAppearance';

const SIZES = {
  row: { width: 44, height: 44, variant: 'heading' },
  tile: { width: '100%', height: 76, variant: 'display' },
  large: { width: 76, height: 76, variant: 'display' },
};

// expo-image is a third-party view, so it takes a plain style object.
const PHOTO_STYLE = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };

/**
 * The product's photo, over its first character on its category's tint. `previewUri` shows a photo
 * that is not uploaded yet.
 */
export function ProductAvatar({ product, size = 'row', previewUri }) {
  const { toneIndex, photoSource } = useProductAppearance(product);
  const source = previewUri ?? photoSource;
  const initial = product.name.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase();

  return (
    <View aria-hidden style={styles.avatar(size, toneIndex)}>
      {initial ? (
        <Text
          variant={SIZES[size].variant}
          allowFontScaling={false}
          style={styles.initial(toneIndex)}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="pricetag-outline" color="textOnFill" />
      )}
      {Boolean(source) && (
        <Image
          source={source}
          recyclingKey={product.photoId}
          cachePolicy="memory-disk"
          style={PHOTO_STYLE}
        />
      )}
    </View>
  );
}

function getTone({ tones, categoryTones }, toneIndex) {
  const toneList = Object.values(categoryTones);
  return toneIndex === null ? tones.neutral : toneList[toneIndex % toneList.length];
}

const styles = StyleSheet.create((theme) => ({
  avatar: (size, toneIndex) => ({
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES[size].width,
    height: SIZES[size].height,
    overflow: 'hidden',
    borderRadius: theme.radius.input,
    backgroundColor: getTone(theme, toneIndex).tint,
  }),
  initial: (toneIndex) => ({ color: getTone(theme, toneIndex).text }),
}));
