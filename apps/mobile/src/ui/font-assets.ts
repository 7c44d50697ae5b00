// Each import names one weight, because a package root bundles every weight.
import { AkayaKanadaka_400Regular } from '@expo-google-fonts/akaya-kanadaka/400Regular';
import { AkayaTelivigala_400Regular } from '@expo-google-fonts/akaya-telivigala/400Regular';
import Atma_400Regular from '@expo-google-fonts/atma/Atma_400Regular.ttf';
import { Caveat_500Medium } from '@expo-google-fonts/caveat/500Medium';
import Eczar_600SemiBold from '@expo-google-fonts/eczar/Eczar_600SemiBold.ttf';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Kalam_400Regular } from '@expo-google-fonts/kalam/400Regular';
import { NanumPenScript_400Regular } from '@expo-google-fonts/nanum-pen-script/400Regular';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_500Medium } from '@expo-google-fonts/noto-sans-bengali/500Medium';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { NotoSansBengali_700Bold } from '@expo-google-fonts/noto-sans-bengali/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansKannada_400Regular } from '@expo-google-fonts/noto-sans-kannada/400Regular';
import { NotoSansKannada_500Medium } from '@expo-google-fonts/noto-sans-kannada/500Medium';
import { NotoSansKannada_600SemiBold } from '@expo-google-fonts/noto-sans-kannada/600SemiBold';
import { NotoSansKannada_700Bold } from '@expo-google-fonts/noto-sans-kannada/700Bold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_500Medium } from '@expo-google-fonts/noto-sans-tamil/500Medium';
import { NotoSansTamil_600SemiBold } from '@expo-google-fonts/noto-sans-tamil/600SemiBold';
import { NotoSansTamil_700Bold } from '@expo-google-fonts/noto-sans-tamil/700Bold';
import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular';
import { NotoSansTelugu_500Medium } from '@expo-google-fonts/noto-sans-telugu/500Medium';
import { NotoSansTelugu_600SemiBold } from '@expo-google-fonts/noto-sans-telugu/600SemiBold';
import { NotoSansTelugu_700Bold } from '@expo-google-fonts/noto-sans-telugu/700Bold';
import { ShantellSans_400Regular } from '@expo-google-fonts/shantell-sans/400Regular';
import { YoungSerif_400Regular } from '@expo-google-fonts/young-serif/400Regular';
import type { Script } from '@wellness/domain';
import Kavivanar_400Regular from '../../assets/fonts/Kavivanar_400Regular.ttf';

/** Asset ids by font family. */
export const FONT_ASSETS_BY_SCRIPT = {
  latin: {
    YoungSerif_400Regular,
    Figtree_400Regular,
    Figtree_500Medium,
    Figtree_600SemiBold,
    Figtree_700Bold,
    Caveat_500Medium,
    Kalam_400Regular,
    NanumPenScript_400Regular,
    ShantellSans_400Regular,
  },
  devanagari: {
    Eczar_600SemiBold,
    NotoSansDevanagari_400Regular,
    NotoSansDevanagari_500Medium,
    NotoSansDevanagari_600SemiBold,
    NotoSansDevanagari_700Bold,
    Kalam_400Regular,
  },
  tamil: {
    NotoSansTamil_400Regular,
    NotoSansTamil_500Medium,
    NotoSansTamil_600SemiBold,
    NotoSansTamil_700Bold,
    Kavivanar_400Regular,
  },
  telugu: {
    NotoSansTelugu_400Regular,
    NotoSansTelugu_500Medium,
    NotoSansTelugu_600SemiBold,
    NotoSansTelugu_700Bold,
    AkayaTelivigala_400Regular,
  },
  kannada: {
    NotoSansKannada_400Regular,
    NotoSansKannada_500Medium,
    NotoSansKannada_600SemiBold,
    NotoSansKannada_700Bold,
    AkayaKanadaka_400Regular,
  },
  bengali: {
    NotoSansBengali_400Regular,
    NotoSansBengali_500Medium,
    NotoSansBengali_600SemiBold,
    NotoSansBengali_700Bold,
    Atma_400Regular,
  },
} satisfies Record<Script, Record<string, number>>;

export function getFontAssetId(fontFamily: string): number {
  const assetGroups: Partial<Record<string, number>>[] = Object.values(FONT_ASSETS_BY_SCRIPT);
  const assetId = assetGroups.find((group) => fontFamily in group)?.[fontFamily];
  if (assetId === undefined) throw new Error(`No asset for fontFamily=${fontFamily}`);
  return assetId;
}
