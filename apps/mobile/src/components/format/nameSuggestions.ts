import type { NameSuggestion } from '@keystow/core/naming'
import { t } from '@lingui/core/macro'

/** Returns what a name consists of, such as "Type, workload, environment, region". */
export function describeComponents({ components }: NameSuggestion): string {
  const labels = {
    type: t`Type`,
    workload: t`workload`,
    environment: t`environment`,
    region: t`region`,
    number: t`number`,
  }
  return components.map((component) => labels[component]).join(', ')
}
