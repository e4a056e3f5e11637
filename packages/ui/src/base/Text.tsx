import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native'
import type { ColorName } from '../theme/colors'
import { FONT_FAMILIES } from '../theme/fonts'
import { useColors } from '../theme/ThemeProvider'

// Raleway's default numerals are old-style, which makes names such as `kv-001` hard to read.
const heading = { fontFamily: FONT_FAMILIES.heading, fontVariant: ['lining-nums' as const] }

export const textStyles = StyleSheet.create({
  display: { ...heading, fontSize: 36, lineHeight: 44 },
  title: { ...heading, fontSize: 28, lineHeight: 34 },
  heading: { ...heading, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: FONT_FAMILIES.body, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: FONT_FAMILIES.strong, fontSize: 15, lineHeight: 22 },
  button: { fontFamily: FONT_FAMILIES.strong, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.body, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.strong, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILIES.strong, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONT_FAMILIES.strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  // Ligatures would draw `!=` or `->` in a value as one glyph.
  mono: { fontFamily: FONT_FAMILIES.mono, fontSize: 13, lineHeight: 20, fontVariant: ['no-contextual'] },
})

export type TextVariant = keyof typeof textStyles

const SECONDARY_VARIANTS: readonly TextVariant[] = ['caption', 'label']
const LARGE_VARIANTS: readonly TextVariant[] = ['display', 'title']

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  /** Defaults to `secondary` for captions and labels, and to `text` otherwise. */
  color?: ColorName
  align?: 'center' | 'right'
  /** Takes the remaining width of a row. */
  fill?: boolean
}

export function Text({ variant = 'body', color, align, fill, style, ...props }: TextProps): ReactNode {
  const colors = useColors()
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'text')
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.5 : 2}
      style={[
        textStyles[variant],
        { color: colors[colorName], textAlign: align, minWidth: 0 },
        fill ? { flex: 1 } : { flexShrink: 1, maxWidth: '100%' },
        style,
      ]}
      {...props}
    />
  )
}
