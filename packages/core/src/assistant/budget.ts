import dayjs from 'dayjs'
import type { GenerationRequest, ModelMessage } from './providers/AssistantProvider'

export const DEFAULT_TOKEN_BUDGET = 100_000

/** A request is worth sending only when the budget leaves room for a sentence in reply. */
const MIN_REPLY_TOKENS = 32
const MAX_REPLY_TOKENS = 1024
/** Names, dates and JSON take more tokens than prose, which averages four bytes. */
const BYTES_PER_TOKEN = 3
const TOKENS_PER_MESSAGE = 4

export interface TokenBudget {
  tokenBudget: number
  tokensUsed: number
  /** When `tokensUsed` returns to 0, in epoch milliseconds. */
  budgetResetDay: number
}

export interface BudgetRefusal {
  status: 'overBudget'
  estimatedTokens: number
  remainingTokens: number
}

function estimateTokens(text: string): number {
  return Math.ceil(new TextEncoder().encode(text).length / BYTES_PER_TOKEN)
}

export function estimatePromptTokens(messages: readonly ModelMessage[]): number {
  return messages.reduce((sum, { content }) => sum + TOKENS_PER_MESSAGE + estimateTokens(content), 0)
}

/** For a provider that reports no usage. */
export function estimateUsedTokens({ messages, maxTokens }: GenerationRequest, replyText: string): number {
  return estimatePromptTokens(messages) + Math.min(maxTokens, estimateTokens(replyText))
}

/** Usage resets on the first of each month, in the device's time zone. */
export function applyMonthlyReset<Budget extends TokenBudget>(budget: Budget, now: number): Budget {
  const budgetResetDay = dayjs(now).startOf('month').add(1, 'month').valueOf()
  return { ...budget, budgetResetDay, tokensUsed: now >= budget.budgetResetDay ? 0 : budget.tokensUsed }
}

/** Refuses a request that exceeds the remainder, and otherwise caps the reply at what is left after the prompt. */
export function checkBudget(
  { tokenBudget, tokensUsed }: TokenBudget,
  messages: readonly ModelMessage[]
): { status: 'allowed'; maxTokens: number } | BudgetRefusal {
  const remainingTokens = Math.max(0, tokenBudget - tokensUsed)
  const promptTokens = estimatePromptTokens(messages)
  const estimatedTokens = promptTokens + MIN_REPLY_TOKENS
  if (estimatedTokens > remainingTokens) return { status: 'overBudget', estimatedTokens, remainingTokens }
  return { status: 'allowed', maxTokens: Math.min(MAX_REPLY_TOKENS, remainingTokens - promptTokens) }
}
