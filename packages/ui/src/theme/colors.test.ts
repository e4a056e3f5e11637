import { THEMES, TONES } from './colors'

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = Number.parseInt(hex, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05
}

test.each(['light', 'dark'])('every tone has 4.5:1 contrast on its surfaces in the %s theme', (themeName) => {
  const colors = THEMES[themeName]
  const pairs = Object.values(TONES).flatMap(({ color, tint }) =>
    [tint, 'card', 'background'].map((surface) => [color, surface])
  )

  const failingPairs = pairs.filter((pair) => {
    const luminances = pair.map((name) => getLuminance(colors[name]))
    return Math.max(...luminances) / Math.min(...luminances) < 4.5
  })

  expect(failingPairs).toEqual([])
})
