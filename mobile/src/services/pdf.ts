import type { PrintDocument } from '@cleatbook/domain/reports/print';
import { FONT_ASSETS } from '@/theme/font-assets';

/** Each prints `document` to a PDF that is named after its title. */
export interface Pdf {
  share(document: PrintDocument): Promise<void>;
  /** Opens the phone's mail app with the PDF attached, or the share sheet if there is no mail account. */
  mail(document: PrintDocument, message: { subject: string; body: string }): Promise<void>;
}

const FONT_FACES = [
  { family: 'Nunito', weight: 400, asset: FONT_ASSETS.Nunito_600SemiBold },
  { family: 'Nunito', weight: 700, asset: FONT_ASSETS.Nunito_800ExtraBold },
  { family: 'IBM Plex Mono', weight: 400, asset: FONT_ASSETS.IBMPlexMono_500Medium },
  { family: 'IBM Plex Mono', weight: 700, asset: FONT_ASSETS.IBMPlexMono_700Bold },
  { family: 'Doto', weight: 700, asset: FONT_ASSETS.Doto_900Black },
];

/** A print engine does not see the fonts that the app has loaded, so they are declared in the page. */
export async function embedFonts(html: string, getFontUrl: (asset: number) => Promise<string>): Promise<string> {
  const rules = await Promise.all(
    FONT_FACES.map(
      async ({ family, weight, asset }) =>
        `@font-face { font-family: '${family}'; font-weight: ${weight}; font-display: swap; src: url('${await getFontUrl(asset)}') }`,
    ),
  );
  return html.replace('</head>', () => `<style>${rules.join('')}</style></head>`);
}
