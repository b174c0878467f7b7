import { Doto_900Black } from '@expo-google-fonts/doto/900Black';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexMono_700Bold } from '@expo-google-fonts/ibm-plex-mono/700Bold';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import type { TypeStyle } from './typography';

export const FONT_ASSETS: Record<TypeStyle['fontFamily'], number> = {
  Nunito_600SemiBold,
  Nunito_700Bold,
  Nunito_800ExtraBold,
  Doto_900Black,
  IBMPlexMono_500Medium,
  IBMPlexMono_700Bold,
};
