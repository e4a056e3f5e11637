const WORDS = [
  ...['US DoD', 'US Gov', 'US', 'UK', 'UAE', 'EUAP', 'Southeast', 'North', 'South', 'East', 'West', 'Central'],
  ...['Africa', 'Arizona', 'Asia', 'Australia', 'Austria', 'Belgium', 'Brazil', 'Canada', 'Chile', 'China', 'Denmark'],
  ...['Europe', 'France', 'Germany', 'India', 'Indonesia', 'Israel', 'Italy', 'Japan', 'Jio', 'Korea', 'Malaysia'],
  ...[
    'Mexico',
    'New Zealand',
    'Norway',
    'Poland',
    'Qatar',
    'Spain',
    'Sweden',
    'Switzerland',
    'Taiwan',
    'Texas',
    'Virginia',
  ],
]

const WORDS_BY_CODE = new Map(WORDS.map((word) => [word.toLowerCase().replaceAll(' ', ''), word]))
const WORD_PATTERN = new RegExp(`${[...WORDS_BY_CODE.keys()].join('|')}|\\d+`, 'g')

/** Turns a location such as `eastus2` into "East US 2". A location with an unknown word is returned unchanged. */
export function formatRegion(location: string): string {
  const codes = location.match(WORD_PATTERN) ?? []
  return codes.join('') === location ? codes.map((code) => WORDS_BY_CODE.get(code) ?? code).join(' ') : location
}
