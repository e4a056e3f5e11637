import { createContext } from 'react'
import { useWindowDimensions } from 'react-native'

const WIDE_MIN_WIDTH = 720
const SPACIOUS_MIN_WIDTH = 960
const LARGE_FONT_SCALE = 1.3

/** True when the window has room for the rail and two panes. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_MIN_WIDTH
}

/** True when the detail pane is clearly wider than a phone. */
export function useIsSpacious(): boolean {
  return useWindowDimensions().width >= SPACIOUS_MIN_WIDTH
}

/** True when controls that normally share a row need a row each. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE
}

/** True inside a tablet's list pane that is narrower than a phone. */
export const IsNarrowPaneContext = createContext(false)
