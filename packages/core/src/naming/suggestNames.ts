import { abbreviateLocation, findEnvironment, type NameParts, splitNameWords } from './nameParts'
import { MAX_NAME_LENGTHS, type ResourcePrefix } from './nameRules'

const DEFAULT_WORKLOAD = 'app'
/** With these limits a vault name keeps at least three characters for its workload. */
const MAX_ENVIRONMENT_LENGTH = 6
const MAX_REGION_LENGTH = 6

export type NameComponent = 'type' | 'workload' | 'environment' | 'region' | 'number'

export interface NameSuggestion {
  name: string
  /** What the name consists of, in order. */
  components: NameComponent[]
}

type Suffixes = Partial<Record<'environment' | 'region' | 'number', string>>

/** Shortens the workload when the name would exceed the resource's limit. */
function buildSuggestion(prefix: ResourcePrefix, workload: string, suffixes: Suffixes): NameSuggestion {
  const entries = Object.entries(suffixes).filter(([, text]) => text) as [NameComponent, string][]
  const suffix = entries.map(([, text]) => `-${text}`).join('')
  const maxWorkloadLength = MAX_NAME_LENGTHS[prefix] - `${prefix}-${suffix}`.length
  return {
    name: `${prefix}-${workload.slice(0, maxWorkloadLength).replace(/-$/, '')}${suffix}`,
    components: ['type', 'workload', ...entries.map(([component]) => component)],
  }
}

/**
 * Returns up to three names in the Cloud Adoption Framework's pattern, each valid for the resource type.
 * None of them is in `usedNames`: a numbered name takes the first free number.
 */
export function suggestNames(
  prefix: ResourcePrefix,
  parts: NameParts,
  usedNames: Iterable<string> = []
): NameSuggestion[] {
  const usedNameSet = new Set(Array.from(usedNames, (name) => name.toLowerCase()))
  const workload = splitNameWords(parts.workload).join('-') || DEFAULT_WORKLOAD
  const environmentText = parts.environment ?? ''
  const environment =
    findEnvironment(environmentText) ?? splitNameWords(environmentText).join('').slice(0, MAX_ENVIRONMENT_LENGTH)
  const region = abbreviateLocation(parts.location ?? '').slice(0, MAX_REGION_LENGTH)

  function buildNumberedSuggestion(suffixes: Suffixes): NameSuggestion {
    for (let instance = 1; ; instance += 1) {
      const suggestion = buildSuggestion(prefix, workload, { ...suffixes, number: String(instance).padStart(3, '0') })
      if (!usedNameSet.has(suggestion.name)) return suggestion
    }
  }

  return [
    buildSuggestion(prefix, workload, { environment, region }),
    buildNumberedSuggestion({ environment }),
    ...(region ? [buildNumberedSuggestion({ environment, region })] : []),
  ].filter(({ name }) => !usedNameSet.has(name))
}
