import { StyleSheet } from 'react-native';

/** Each is both the file's name (Android) and the font's PostScript name (iOS). */
export const typefaces = {
  regular: 'Literata-Regular',
  semibold: 'Literata-SemiBold',
  bold: 'Literata-Bold',
} as const;

export const typeScale = StyleSheet.create({
  readout: { fontFamily: typefaces.bold, fontSize: 36, lineHeight: 50 },
  title: { fontFamily: typefaces.bold, fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: typefaces.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: typefaces.regular, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: typefaces.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: typefaces.regular, fontSize: 12, lineHeight: 17 },
});

/** All other text grows without limit, but five tab labels must share the width of a small phone. */
export const TAB_LABEL_SCALE_LIMIT = 1.3;
