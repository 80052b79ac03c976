import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import type { FontFamilyDefinition } from 'expo-font'
import { StyleSheet } from 'react-native'

// One family with weights, so that the system font is bold too where it draws a script that Inter lacks.
export const INTER_FAMILY: FontFamilyDefinition = {
  fontFamily: 'Inter',
  fontDefinitions: [
    { path: Inter_400Regular, weight: 400 },
    { path: Inter_500Medium, weight: 500 },
    { path: Inter_600SemiBold, weight: 600 },
    { path: Inter_700Bold, weight: 700 },
  ],
}

const { fontFamily } = INTER_FAMILY

export const FONTS = {
  regular: { fontFamily, fontWeight: '400' },
  medium: { fontFamily, fontWeight: '500' },
  semibold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
} as const

export const textStyles = StyleSheet.create({
  headline: { ...FONTS.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { ...FONTS.bold, fontSize: 20, lineHeight: 27, letterSpacing: -0.2 },
  appBar: { ...FONTS.semibold, fontSize: 18, lineHeight: 24 },
  section: { ...FONTS.semibold, fontSize: 16, lineHeight: 22 },
  strong: { ...FONTS.semibold, fontSize: 15, lineHeight: 21 },
  body: { ...FONTS.regular, fontSize: 15, lineHeight: 22 },
  control: { ...FONTS.medium, fontSize: 13, lineHeight: 18 },
  secondary: { ...FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { ...FONTS.semibold, fontSize: 12, lineHeight: 16 },
  caption: { ...FONTS.regular, fontSize: 12, lineHeight: 16 },
})

export type TextVariant = keyof typeof textStyles

// Type that is already large grows less, as it does in the text styles of iOS and Android.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { headline: 1.5, title: 1.7, appBar: 1.4 }

export const getMaxFontScale = (variant: TextVariant): number => MAX_FONT_SCALES[variant] ?? 2
