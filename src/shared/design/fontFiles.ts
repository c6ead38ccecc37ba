import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_400Regular_Italic } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular_Italic';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { font } from './tokens';

export const fontFiles = {
  [font.regular]: AtkinsonHyperlegibleNext_400Regular,
  [font.italic]: AtkinsonHyperlegibleNext_400Regular_Italic,
  [font.bold]: AtkinsonHyperlegibleNext_700Bold,
  ...MaterialCommunityIcons.font,
};
