import Feather from '@expo/vector-icons/Feather';
import Octicons from '@expo/vector-icons/Octicons';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_400Regular_Italic } from '@expo-google-fonts/figtree/400Regular_Italic';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_700Bold_Italic } from '@expo-google-fonts/figtree/700Bold_Italic';
import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { useFonts } from 'expo-font';

import { FONTS } from '@/constants/typography';

/** Returns whether loading has ended. After a failure the notes still open, in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.regular]: Figtree_400Regular,
    [FONTS.italic]: Figtree_400Regular_Italic,
    [FONTS.medium]: Figtree_500Medium,
    [FONTS.semibold]: Figtree_600SemiBold,
    [FONTS.bold]: Figtree_700Bold,
    [FONTS.boldItalic]: Figtree_700Bold_Italic,
    [FONTS.mono]: IBMPlexMono_400Regular,
    ...Feather.font,
    ...Octicons.font,
  });
  return isLoaded || error !== null;
}
