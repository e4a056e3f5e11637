import { createPersistedStore, memoizeByOwner, type PersistedStore } from '@keystow/core'
import {
  type AssistantProvider,
  applyMonthlyReset,
  createOnDeviceProvider,
  createRemoteProvider,
  DEFAULT_TOKEN_BUDGET,
  PROVIDER_KINDS,
  type RemoteKind,
  readApiKey,
  storeApiKey,
} from '@keystow/core/assistant'
import { z } from 'zod'
import { useStore } from 'zustand'
import { useNow } from '../../components/hooks/useNow'
import { type Services, useServices } from '../../services/Services'

const serverSchema = z.object({
  baseUrl: z.string(),
  model: z.string(),
  /** The key itself is in the keychain. */
  hasApiKey: z.boolean(),
  /** Whether the user has accepted what leaves the device for `baseUrl`. */
  hasConsent: z.boolean(),
})

const settingsSchema = z.object({
  provider: z.enum(PROVIDER_KINDS).default('onDevice'),
  hosted: serverSchema.nullable().default(null),
  local: serverSchema.nullable().default(null),
  tokenBudget: z.int().nonnegative().default(DEFAULT_TOKEN_BUDGET),
  tokensUsed: z.int().nonnegative().default(0),
  budgetResetDay: z.number().default(0),
})

export type ServerSettings = z.infer<typeof serverSchema>
export type AssistantSettings = z.infer<typeof settingsSchema>

/** The provider and the budget apply to the device, not to one account. */
export const getAssistantStore = memoizeByOwner(
  ({ storage }: Services): PersistedStore<AssistantSettings> =>
    createPersistedStore({
      storage,
      key: 'assistant',
      version: 1,
      schema: settingsSchema,
      initialState: settingsSchema.parse({}),
    })
)

export function useAssistantSettings(): AssistantSettings {
  return applyMonthlyReset(useStore(getAssistantStore(useServices()).store), useNow())
}

export async function readAssistantSettings(services: Services): Promise<AssistantSettings> {
  const { ready, store } = getAssistantStore(services)
  await ready
  return applyMonthlyReset(store.getState(), services.clock.getTime())
}

export function updateAssistantSettings(
  services: Services,
  getChanges: (settings: AssistantSettings) => Partial<AssistantSettings>
): Promise<void> {
  return getAssistantStore(services).update((storedSettings) => {
    const settings = applyMonthlyReset(storedSettings, services.clock.getTime())
    return { ...settings, ...getChanges(settings) }
  })
}

export function addTokenUsage(services: Services, tokenCount: number): Promise<void> {
  return updateAssistantSettings(services, ({ tokensUsed }) => ({ tokensUsed: tokensUsed + tokenCount }))
}

/** Makes `kind` the provider. Consent carries over only while `baseUrl` stays the same. */
export async function saveServer(
  services: Services,
  kind: RemoteKind,
  { baseUrl, model, apiKey }: { baseUrl: string; model: string; apiKey: string | null }
): Promise<void> {
  await storeApiKey(services.secureStorage, kind, baseUrl, apiKey)
  await updateAssistantSettings(services, ({ [kind]: previous }) => ({
    provider: kind,
    [kind]: {
      baseUrl,
      model,
      hasApiKey: apiKey !== null,
      hasConsent: previous?.baseUrl === baseUrl && previous.hasConsent,
    },
  }))
}

export async function removeServer(services: Services, kind: RemoteKind, baseUrl: string): Promise<void> {
  await storeApiKey(services.secureStorage, kind, baseUrl, null)
  await updateAssistantSettings(services, ({ provider }) => ({
    provider: provider === kind ? 'onDevice' : provider,
    [kind]: null,
  }))
}

/** Returns null while the provider is the device. */
export function getActiveServer(settings: AssistantSettings): (ServerSettings & { kind: RemoteKind }) | null {
  const { provider } = settings
  if (provider === 'onDevice') return null
  const server = settings[provider]
  return server && { ...server, kind: provider }
}

export async function createActiveProvider(
  services: Services,
  settings: AssistantSettings
): Promise<AssistantProvider> {
  const server = getActiveServer(settings)
  if (!server) return createOnDeviceProvider(services.onDeviceModel)
  const { kind, baseUrl, model } = server
  const apiKey = await readApiKey(services.secureStorage, kind, baseUrl)
  return createRemoteProvider({ fetch: services.fetch, kind, baseUrl, apiKey }, model)
}
