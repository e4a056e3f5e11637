import { i18n } from '@lingui/core'

export function formatCount(count: number): string {
  return i18n.number(count)
}
