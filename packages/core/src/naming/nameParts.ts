import { RESOURCE_PREFIXES } from './nameRules'

export interface NameParts {
  /** The application or team, as free text. */
  workload: string
  /** Such as `prod`, or "Production". */
  environment?: string
  /** An Azure location, such as `westeurope`. */
  location?: string
}

const ENVIRONMENT_CODES = new Map(
  Object.entries({
    prod: ['prod', 'prd', 'production'],
    dev: ['dev', 'development'],
    test: ['test', 'tst', 'testing'],
    stage: ['stage', 'stg', 'staging'],
    qa: ['qa'],
    uat: ['uat'],
    shared: ['shared'],
  }).flatMap(([code, words]) => words.map((word) => [word, code] as const))
)

/** Where one word starts with another, the longer one comes first. */
const LOCATION_WORD_CODES: Record<string, string> = {
  ...{ north: 'n', southafrica: 'za', south: 's', east: 'e', west: 'w', central: 'c', europe: 'eu', asia: 'as' },
  ...{ australia: 'au', austria: 'at', belgium: 'be', brazil: 'br', canada: 'ca', chile: 'cl', china: 'cn' },
  ...{ denmark: 'dk', france: 'fr', germany: 'de', india: 'in', indonesia: 'id', israel: 'il', italy: 'it' },
  ...{ japan: 'jp', korea: 'kr', malaysia: 'my', mexico: 'mx', newzealand: 'nz', norway: 'no', poland: 'pl' },
  ...{ qatar: 'qa', spain: 'es', sweden: 'se', switzerland: 'ch', taiwan: 'tw' },
  ...{ usgov: 'usg', arizona: 'az', texas: 'tx', virginia: 'va' },
}
const LOCATION_WORD_PATTERN = new RegExp(Object.keys(LOCATION_WORD_CODES).join('|'), 'g')

/** Returns the lower-case ASCII words of `text`, without accents. */
export function splitNameWords(text: string): string[] {
  const unaccentedText = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
  return unaccentedText.toLowerCase().match(/[a-z0-9]+/g) ?? []
}

/** Turns `westeurope` into `weu` and `eastus2` into `eus2`. Microsoft publishes no standard abbreviations. */
export function abbreviateLocation(location: string): string {
  return splitNameWords(location)
    .join('')
    .replace(LOCATION_WORD_PATTERN, (word) => LOCATION_WORD_CODES[word] ?? word)
}

/** Returns the code of the first environment that `text` names, such as `prod` for "Production EU". */
export function findEnvironment(text: string): string | undefined {
  return splitNameWords(text)
    .map((word) => ENVIRONMENT_CODES.get(word))
    .find((code) => code !== undefined)
}

/** Reads the workload and the environment from a name such as `rg-billing-prod-001`, or from plain words. */
export function parseNameParts(text: string, location?: string): NameParts {
  const locationWords = location ? [location, abbreviateLocation(location)] : []
  const ignoredWords: readonly string[] = [...RESOURCE_PREFIXES, ...locationWords]
  const workloadWords = splitNameWords(text).filter(
    (word) => !ignoredWords.includes(word) && !ENVIRONMENT_CODES.has(word) && !/^\d+$/.test(word)
  )
  return { workload: workloadWords.join('-'), environment: findEnvironment(text), location }
}
