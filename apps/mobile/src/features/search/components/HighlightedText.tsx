import { splitByMatches } from '@keystow/core/search'
import { Text, useColors } from '@keystow/ui'
import type { ReactNode } from 'react'

interface HighlightedTextProps {
  text: string
  terms: readonly string[]
  /** The strong counterpart of the surrounding text's variant. */
  variant: 'strong' | 'captionStrong'
}

/** Must be inside a `Text`. */
export function HighlightedText({ text, terms, variant }: HighlightedTextProps): ReactNode {
  const backgroundColor = useColors().heroBottom
  return splitByMatches(text, terms).map((segment) =>
    segment.isMatch ? (
      <Text key={segment.start} variant={variant} color="accent" style={{ backgroundColor }}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    )
  )
}
