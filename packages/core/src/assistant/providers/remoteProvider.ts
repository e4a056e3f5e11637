import { estimateUsedTokens } from '../budget'
import type { AssistantProvider, GenerationRequest, ProviderReply, ReplyOutcome } from './AssistantProvider'
import { EMPTY_COMPLETION, readCompletionStream } from './completionStream'
import { startIdleTimeout } from './idleTimeout'
import { type ModelEndpoint, ModelError, sendModelRequest } from './modelClient'

const COMPLETIONS_PATH = '/chat/completions'
const MAX_CHARACTERS_PER_TOKEN = 10

async function requestCompletion(
  endpoint: ModelEndpoint,
  model: string,
  request: GenerationRequest
): Promise<ProviderReply> {
  const { messages, maxTokens, signal, onText } = request
  const timeout = startIdleTimeout(signal)
  let state = EMPTY_COMPLETION
  let body = ''
  let isAccepted = false

  function sendRequest(limitName: 'max_tokens' | 'max_completion_tokens'): Promise<Response> {
    const options = { [limitName]: maxTokens, stream: true, stream_options: { include_usage: true } }
    body = JSON.stringify({ model, messages, ...options })
    return sendModelRequest(endpoint, COMPLETIONS_PATH, timeout.signal, body)
  }

  async function streamReply(): Promise<ReplyOutcome> {
    // Some local servers know only the older name of the limit, and some hosted models only the newer one.
    const response = await sendRequest('max_tokens').catch((error: unknown) => {
      if (error instanceof ModelError && error.needsCompletionTokenLimit) return sendRequest('max_completion_tokens')
      throw error
    })
    isAccepted = true
    await readCompletionStream(response, maxTokens * MAX_CHARACTERS_PER_TOKEN, (nextState) => {
      state = nextState
      timeout.restart()
      onText(state.text)
    })
    if (state.finishReason === 'length') return 'truncated'
    return state.text.trim() === '' ? 'invalidResponse' : 'complete'
  }

  function getFailureOutcome(error: unknown): ReplyOutcome {
    if (signal.aborted) return 'stopped'
    if (timeout.signal.aborted) return 'timeout'
    if (error instanceof ModelError) return error.failure
    return isAccepted ? 'interrupted' : 'unreachable'
  }

  const outcome = await streamReply().catch(getFailureOutcome).finally(timeout.dispose)
  // A server charges for a request that it began to process, also when the reply never arrives.
  const isCharged = isAccepted || outcome === 'stopped' || outcome === 'timeout'
  return {
    source: endpoint.kind,
    outcome,
    text: state.text.trim(),
    tokenCount: state.reportedTokens ?? (isCharged ? estimateUsedTokens(request, state.text) : 0),
    isTokenCountEstimated: isCharged && state.reportedTokens === null,
    sentRequest: outcome === 'invalidEndpoint' ? null : { url: endpoint.baseUrl + COMPLETIONS_PATH, body },
  }
}

/** The hosted and the local-network provider. `endpoint.kind` decides which addresses it accepts. */
export function createRemoteProvider(endpoint: ModelEndpoint, model: string): AssistantProvider {
  return { answer: (request) => requestCompletion(endpoint, model, request) }
}
