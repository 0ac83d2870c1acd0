// Each weight comes by its own path, because a package's index would bundle them all.
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';

import { fonts } from '@/theme';

/** True once text can be drawn. If a font fails to load, the system's takes its place. */
export function useKitFonts(): boolean {
  const [loaded, error] = useFonts({
    [fonts.title]: BricolageGrotesque_700Bold,
    [fonts.text]: NunitoSans_400Regular,
    [fonts.strong]: NunitoSans_800ExtraBold,
    [fonts.number]: SpaceGrotesk_700Bold,
  });
  return loaded || error !== null;
}
