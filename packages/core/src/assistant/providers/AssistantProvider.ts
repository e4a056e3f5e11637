export const PROVIDER_KINDS = ['onDevice', 'hosted', 'local'] as const
export type ProviderKind = (typeof PROVIDER_KINDS)[number]
export type RemoteKind = Exclude<ProviderKind, 'onDevice'>

export const REPLY_SOURCES = ['queryEngine', 'systemModel', 'hosted', 'local'] as const
export type ReplySource = (typeof REPLY_SOURCES)[number]

const PROVIDER_FAILURES = [
  'unauthorized',
  'rateLimited',
  'timeout',
  'contextOverflow',
  'notFound',
  'badRequest',
  'server',
  'redirected',
  'unreachable',
  'interrupted',
  'invalidResponse',
  'invalidEndpoint',
] as const
export type ProviderFailure = (typeof PROVIDER_FAILURES)[number]

/** `truncated`: the reply reached `maxTokens`. `stopped`: `signal` aborted. */
export const REPLY_OUTCOMES = ['complete', 'truncated', 'stopped', ...PROVIDER_FAILURES] as const
export type ReplyOutcome = (typeof REPLY_OUTCOMES)[number]

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant'
  content: string
}

export interface GenerationRequest {
  messages: readonly ModelMessage[]
  maxTokens: number
  signal: AbortSignal
  /** Receives the whole reply so far. */
  onText(text: string): void
}

export interface ProviderRequest extends GenerationRequest {
  /** The query engine's wording of the facts in `messages`. */
  engineAnswer: string
}

export interface ProviderReply {
  source: ReplySource
  outcome: ReplyOutcome
  /** After a stop or a failure, the part that had arrived. */
  text: string
  tokenCount: number
  isTokenCountEstimated: boolean
  /** The exact request without its credentials, or null when no model got one. `url` is null on the device. */
  sentRequest: { url: string | null; body: string } | null
}

export interface AssistantProvider {
  /** Never rejects: a failure is an outcome. */
  answer(request: ProviderRequest): Promise<ProviderReply>
}

export function isProviderFailure(outcome: ReplyOutcome): outcome is ProviderFailure {
  return PROVIDER_FAILURES.some((failure) => failure === outcome)
}
