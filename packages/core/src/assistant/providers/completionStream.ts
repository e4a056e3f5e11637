import { createParser } from 'eventsource-parser'
import { z } from 'zod'
import { isContextOverflow, ModelError } from './modelClient'

const MAX_EVENT_LENGTH = 1_000_000
const END_MARKER = '[DONE]'

// The first delta has `content: null`, and the chunk with `usage` has no choices.
const chunkSchema = z.object({
  choices: z
    .array(
      z.object({ delta: z.object({ content: z.string().nullish() }).nullish(), finish_reason: z.string().nullish() })
    )
    .nullish(),
  usage: z.object({ total_tokens: z.int().nonnegative().nullish() }).nullish(),
  error: z.unknown().optional(),
})

export interface CompletionState {
  text: string
  finishReason: string | null
  reportedTokens: number | null
}

export const EMPTY_COMPLETION: CompletionState = { text: '', finishReason: null, reportedTokens: null }

function parseChunk(data: string): z.infer<typeof chunkSchema> {
  try {
    return chunkSchema.parse(JSON.parse(data))
  } catch {
    throw new ModelError('invalidResponse')
  }
}

function applyChunk(state: CompletionState, data: string): CompletionState {
  const { choices, usage, error } = parseChunk(data)
  if (error) throw new ModelError(isContextOverflow(data) ? 'contextOverflow' : 'server')
  const choice = choices?.[0]
  return {
    text: state.text + (choice?.delta?.content ?? ''),
    finishReason: choice?.finish_reason ?? state.finishReason,
    reportedTokens: usage?.total_tokens || state.reportedTokens,
  }
}

/**
 * Reports the state after each event of a streamed chat completion, until the stream ends.
 * A server that ignores the token limit is cut off after `maxLength` characters.
 */
export async function readCompletionStream(
  response: Response,
  maxLength: number,
  onProgress: (state: CompletionState) => void
): Promise<void> {
  const reader = response.body?.getReader()
  if (!reader) throw new ModelError('invalidResponse')
  const decoder = new TextDecoder()
  const events: string[] = []
  const parser = createParser({ maxBufferSize: MAX_EVENT_LENGTH, onEvent: ({ data }) => events.push(data) })
  let state = EMPTY_COMPLETION

  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    parser.feed(decoder.decode(result.value, { stream: true }))
    for (const data of events.splice(0)) {
      if (data === END_MARKER) return
      state = applyChunk(state, data)
      if (state.text.length > maxLength)
        return onProgress({ ...state, text: state.text.slice(0, maxLength), finishReason: 'length' })
      onProgress(state)
    }
  }
  if (state === EMPTY_COMPLETION) throw new ModelError('invalidResponse')
  if (!state.finishReason) throw new ModelError('interrupted')
}
