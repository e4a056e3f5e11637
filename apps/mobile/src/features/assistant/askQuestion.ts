import { type AnswerOptions, type AnswerResult, answerQuestion, listNetworks } from '@keystow/core/assistant'
import type { Services } from '../../services/Services'
import type { AccountScope } from '../../stores/accountScope'
import { getSettingsStore } from '../../stores/settings'
import {
  addTokenUsage,
  createActiveProvider,
  getActiveServer,
  readAssistantSettings,
  updateAssistantSettings,
} from './assistantSettings'
import { type Exchange, getChatHistory, getModelHistory, saveExchange } from './chatHistory'
import { createAttachment } from './wording/createAttachment'
import { describeCaveat, describeFacts } from './wording/describeFacts'

const DEFAULT_SOON_DAYS = 30

interface AskOptions extends Pick<AnswerOptions, 'signal' | 'onText'> {
  /** The device's services. The demo scope's own `fetch` cannot reach a model. */
  services: Services
  scope: AccountScope
  question: Exchange['question']
  confirmDisclosure(baseUrl: string): Promise<boolean>
}

/** Answers `question` with the active provider, then records the usage and the exchange. */
export async function askQuestion(options: AskOptions): Promise<AnswerResult> {
  const { services, scope, question, signal, onText } = options
  const history = getChatHistory(scope)
  const [settings] = await Promise.all([readAssistantSettings(services), scope.inventory.ready, history.ready])
  const server = getActiveServer(settings)
  const baseUrl = server?.baseUrl ?? null
  const { thresholds } = getSettingsStore(services).store.getState()
  const inventory = scope.inventory.store.getState()
  const now = services.clock.getTime()
  const earlierExchanges = history.store.getState().filter((exchange) => exchange.question.id !== question.id)

  async function confirmRequest(): Promise<boolean> {
    if (!server || server.hasConsent) return true
    if (!(await options.confirmDisclosure(server.baseUrl))) return false
    const { kind, ...serverSettings } = server
    await updateAssistantSettings(services, () => ({ [kind]: { ...serverSettings, hasConsent: true } }))
    return true
  }

  const result = await answerQuestion({
    question: question.text,
    sources: {
      inventory,
      now,
      soonDays: thresholds.length > 0 ? Math.max(...thresholds) : DEFAULT_SOON_DAYS,
      listNetworks: () => listNetworks(scope.api, inventory, signal),
    },
    provider: await createActiveProvider(services, settings),
    budget: settings,
    history: getModelHistory(earlierExchanges, baseUrl),
    describeFacts: (facts) => describeFacts(facts, now),
    confirmRequest,
    signal,
    onText,
  })
  if (result.status !== 'answered') return result

  const { tokenCount, ...reply } = result.reply
  const isFromModel = reply.source !== 'queryEngine'
  if (tokenCount > 0) await addTokenUsage(services, tokenCount)
  await saveExchange(scope, {
    question,
    answer: {
      ...reply,
      id: services.crypto.randomUUID(),
      role: 'assistant',
      tokens: tokenCount,
      createdAt: services.clock.getTime(),
      baseUrl,
      caveat: isFromModel ? describeCaveat(result.facts, now, reply.text) : '',
      attachment: isFromModel && result.facts.type === 'rejected' ? null : createAttachment(result.facts),
    },
  })
  return result
}
