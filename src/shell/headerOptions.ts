import { font, palette } from '@shared/design';

export function headerOptions(backgroundColor: string = palette.green) {
  return {
    headerStyle: { backgroundColor },
    headerTintColor: palette.onColour,
    headerTitleStyle: { fontFamily: font.bold, fontSize: 20 },
    headerShadowVisible: false,
  };
}
