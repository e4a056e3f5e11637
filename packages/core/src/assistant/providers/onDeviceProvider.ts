import { estimateUsedTokens } from '../budget'
import type { AssistantProvider, GenerationRequest, ProviderReply } from './AssistantProvider'
import { startIdleTimeout } from './idleTimeout'

/** The operating system's language model. */
export interface OnDeviceModel {
  isAvailable(): Promise<boolean>
  /** Resolves when the reply is complete or `signal` aborts, and rejects when the model fails. */
  generateText(request: GenerationRequest): Promise<void>
}

/** Returns null when the model is absent, fails, times out or says nothing. */
async function askSystemModel(model: OnDeviceModel, request: GenerationRequest): Promise<ProviderReply | null> {
  const { messages, maxTokens, signal, onText } = request
  const timeout = startIdleTimeout(signal)
  let text = ''

  function handleText(replyText: string): void {
    text = replyText
    timeout.restart()
    onText(text)
  }

  try {
    if (!(await model.isAvailable())) return null
    await model.generateText({ messages, maxTokens, signal: timeout.signal, onText: handleText })
    if (!signal.aborted && (timeout.signal.aborted || text.trim() === '')) return null
  } catch {
    return null
  } finally {
    timeout.dispose()
  }
  return {
    source: 'systemModel',
    outcome: signal.aborted ? 'stopped' : 'complete',
    text: text.trim(),
    tokenCount: estimateUsedTokens(request, text),
    isTokenCountEstimated: true,
    sentRequest: { url: null, body: JSON.stringify({ messages, maxTokens }) },
  }
}

/** Answers with the system's model where it works, and with the query engine's own wording otherwise. */
export function createOnDeviceProvider(model: OnDeviceModel): AssistantProvider {
  return {
    answer: async (request) =>
      (await askSystemModel(model, request)) ?? {
        source: 'queryEngine',
        outcome: 'complete',
        text: request.engineAnswer,
        tokenCount: 0,
        isTokenCountEstimated: false,
        sentRequest: null,
      },
  }
}
