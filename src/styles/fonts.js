import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansTC_400Regular } from '@expo-google-fonts/noto-sans-tc/400Regular';
import { NotoSansTC_600SemiBold } from '@expo-google-fonts/noto-sans-tc/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';

/** Font assets by the `fontFamily` that selects them. */
export const fontAssets = {
  Inter_600SemiBold,
  Inter_700Bold,
  NotoSansTC_400Regular,
  NotoSansTC_600SemiBold,
  ...Ionicons.font,
};
