import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import boldUrl from '../../assets/fonts/PlusJakartaSans-Bold.ttf?url';
import mediumUrl from '../../assets/fonts/PlusJakartaSans-Medium.ttf?url';
import regularUrl from '../../assets/fonts/PlusJakartaSans-Regular.ttf?url';
import semiboldUrl from '../../assets/fonts/PlusJakartaSans-SemiBold.ttf?url';
import { fonts } from '../../src/styles';

const FONT_URLS = {
  MaterialDesignIcons: iconFontUrl,
  [fonts.regular]: regularUrl,
  [fonts.medium]: mediumUrl,
  [fonts.semibold]: semiboldUrl,
  [fonts.bold]: boldUrl,
};

export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) => {
      document.fonts.add(await new FontFace(family, `url(${url})`).load());
    }),
  );
}
