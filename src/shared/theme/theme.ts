import { StyleSheet, type TextStyle } from 'react-native';

import { memoise } from '@/shared/domain/memoise';
import { directionOf, LANGUAGES, type Script } from '@/shared/i18n/languages';
import type { Direction } from '@/shared/services/system';
import type { Locale } from '@stillgrass/contract/locales';

import { fonts, palettes, textSizes, typeScale, type Palette, type TextSize, type TextVariant } from './tokens';

export type Theme = {
  dark: boolean;
  colors: Palette;
  direction: Direction;
  /** The user's text size in the app: 1 is normal. */
  textScale: number;
  /** Android passes over the soft hyphens in long German words unless this is on. */
  hyphenation: 'normal' | 'none';
  textStyle(variant: TextVariant): TextStyle;
};

type Faces = Record<keyof typeof fonts, TextStyle>;

const ownFaces: Faces = { heading: { fontFamily: fonts.heading }, text: { fontFamily: fonts.text }, strong: { fontFamily: fonts.strong } };
const notoFaces: Faces = { ...ownFaces, heading: ownFaces.strong };
const systemFaces: Faces = { heading: { fontWeight: '700' }, text: { fontWeight: '400' }, strong: { fontWeight: '600' } };

/** Space Grotesk covers Latin, and Noto Sans adds Cyrillic and Devanagari. `leading` makes room for marks above and below the line. */
const TYPESETTING: Record<Script, { faces: Faces; leading: number }> = {
  latin: { faces: ownFaces, leading: 1 },
  cyrillic: { faces: notoFaces, leading: 1.05 },
  devanagari: { faces: notoFaces, leading: 1.2 },
  bengali: { faces: systemFaces, leading: 1.2 },
  arabic: { faces: systemFaces, leading: 1.2 },
  nastaliq: { faces: systemFaces, leading: 1.4 },
  cjk: { faces: systemFaces, leading: 1.1 },
};

export function createTheme(dark: boolean, locale: Locale, textSize: TextSize): Theme {
  const colors = dark ? palettes.dark : palettes.light;
  const direction = directionOf(locale);
  const textScale = textSizes[textSize];
  const { faces, leading } = TYPESETTING[LANGUAGES[locale].script];

  function textStyle(variant: TextVariant): TextStyle {
    const { font, size, line } = typeScale[variant];
    // Large type grows by as many points as body text does, so that a title still fits a narrow phone at 200%.
    // Tab labels keep their size, as the system's own do: five of them share one line.
    const fontSize = variant === 'tab' ? size : size + (textScale - 1) * Math.min(size, typeScale.body.size);
    // The gauge holds only digits, and a taller line would push its glyph into the arc.
    const lineHeight = Math.round((line * (variant === 'gauge' ? 1 : leading) * fontSize) / size);
    return StyleSheet.create({ text: { ...faces[font], fontSize, lineHeight, color: colors.text, writingDirection: direction } }).text;
  }

  return { dark, colors, direction, textScale, hyphenation: locale === 'de' ? 'normal' : 'none', textStyle: memoise(textStyle) };
}
