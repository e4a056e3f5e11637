import {
  type EndpointProblem,
  type ModelEndpoint,
  parseEndpoint,
  type RemoteKind,
  readApiKey,
} from '@keystow/core/assistant'
import { t } from '@lingui/core/macro'
import type { FormErrors } from '../../components/forms/formHelpers'
import type { Services } from '../../services/Services'
import type { ServerSettings } from './assistantSettings'

export interface ServerValues {
  address: string
  /** Empty keeps the saved key, as long as the address is the one that it was entered for. */
  apiKey: string
  model: string
}

function describeProblem(problem: EndpointProblem): string {
  return {
    malformed: t`Enter the server's address, with its port if it has one.`,
    hasCredentialsOrQuery: t`Leave out any user name, password, ? or #.`,
    httpsRequired: t`A hosted model needs an https:// address.`,
    publicCleartext: t`Without https://, the address must be a private IP address or end in .local.`,
  }[problem]
}

export function hasSavedKey(kind: RemoteKind, address: string, server: ServerSettings | null): boolean {
  return server?.hasApiKey === true && parseEndpoint(kind, address).baseUrl === server.baseUrl
}

function validateApiKey(kind: RemoteKind, values: ServerValues, server: ServerSettings | null): string | undefined {
  const apiKey = values.apiKey.trim()
  if (!/^[!-~]*$/.test(apiKey)) return t`A key has no spaces or accented letters. Paste it again.`
  if (apiKey !== '' || kind === 'local' || hasSavedKey(kind, values.address, server)) return undefined
  return server?.hasApiKey
    ? t`The saved key is for the old address only. Enter a key for this one.`
    : t`Enter your API key.`
}

export function validateServer(
  kind: RemoteKind,
  values: ServerValues,
  server: ServerSettings | null
): FormErrors<ServerValues> {
  const { problem } = parseEndpoint(kind, values.address)
  return {
    address: problem && describeProblem(problem),
    apiKey: validateApiKey(kind, values, server),
    model: values.model.trim() === '' ? t`Enter a model, or choose one from the server.` : undefined,
  }
}

/** `values.address` must be valid. */
export async function toEndpoint(services: Services, kind: RemoteKind, values: ServerValues): Promise<ModelEndpoint> {
  const { baseUrl, problem } = parseEndpoint(kind, values.address)
  if (problem) throw new Error(`values.address is invalid: ${problem}`)
  const apiKey = values.apiKey.trim() || (await readApiKey(services.secureStorage, kind, baseUrl))
  return { fetch: services.fetch, kind, baseUrl, apiKey }
}
