import type { CloudEnvironment, ItemKind, Vault } from '@keystow/core'
import { getSecretFormat, type SecretFormat } from '@keystow/core/secrets'
import { t } from '@lingui/core/macro'

/** Joins the parts of a subtitle and skips the missing ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}

export function getEnvironmentLabel(environment: CloudEnvironment): string {
  return { commercial: t`Commercial`, usgov: t`US Gov`, china: t`China` }[environment]
}

export function getSkuLabel(sku: Vault['sku']): string {
  return sku === 'premium' ? t`Premium` : t`Standard`
}

export function getKindLabel(kind: ItemKind): string {
  return { secret: t`Secret`, key: t`Key`, certificate: t`Certificate` }[kind]
}

export function getKindPluralLabel(kind: ItemKind): string {
  return { secret: t`Secrets`, key: t`Keys`, certificate: t`Certificates` }[kind]
}

export function getFormatLabel(format: SecretFormat): string {
  return { json: t`JSON`, xml: t`XML`, connectionString: t`Connection string`, apiKey: t`API key` }[format]
}

export function getContentTypeLabel(contentType: string): string {
  const format = getSecretFormat(contentType)
  return format ? getFormatLabel(format) : contentType
}

/** A zero-width space lets a host name wrap between its labels, not inside one. */
export function allowBreaksAfterDots(text: string): string {
  return text.replaceAll('.', '.\u200B')
}
