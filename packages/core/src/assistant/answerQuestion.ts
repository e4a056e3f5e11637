import { type BudgetRefusal, checkBudget, type TokenBudget } from './budget'
import { buildContext } from './context'
import { type FactSources, type Facts, findFacts } from './engine/findFacts'
import { buildPrompt } from './prompt'
import type { AssistantProvider, GenerationRequest, ModelMessage, ProviderReply } from './providers/AssistantProvider'

const TEST_MESSAGES: ModelMessage[] = [{ role: 'user', content: 'Reply with the word OK.' }]
const TEST_REPLY_TOKENS = 16

export interface AnswerOptions extends Pick<GenerationRequest, 'signal' | 'onText'> {
  question: string
  sources: FactSources
  provider: AssistantProvider
  budget: TokenBudget
  /** Earlier messages that this provider has seen already. */
  history: readonly ModelMessage[]
  /** Words `facts` in the user's language. */
  describeFacts(facts: Facts): string
  /** Called once the budget allows the request. Resolves to false to send nothing. */
  confirmRequest(): Promise<boolean>
}

export type AnswerResult =
  { status: 'answered'; facts: Facts; reply: ProviderReply } | { status: 'cancelled' } | BudgetRefusal

export async function answerQuestion(options: AnswerOptions): Promise<AnswerResult> {
  const { question, sources, provider, budget, history, signal, onText } = options
  const facts = await findFacts(question, sources)
  const engineAnswer = options.describeFacts(facts)
  const messages = buildPrompt(question, buildContext(facts, engineAnswer, sources), history)

  const allowance = checkBudget(budget, messages)
  if (allowance.status === 'overBudget') return allowance
  if (signal.aborted || !(await options.confirmRequest()) || signal.aborted) return { status: 'cancelled' }
  const reply = await provider.answer({ messages, maxTokens: allowance.maxTokens, engineAnswer, signal, onText })
  return { status: 'answered', facts, reply }
}

/** Sends a fixed prompt without account data. The model list would not do: servers return it without a valid key. */
export async function testProvider(
  provider: AssistantProvider,
  budget: TokenBudget,
  signal: AbortSignal
): Promise<{ status: 'answered'; reply: ProviderReply } | BudgetRefusal> {
  const allowance = checkBudget(budget, TEST_MESSAGES)
  if (allowance.status === 'overBudget') return allowance
  const request = { messages: TEST_MESSAGES, maxTokens: TEST_REPLY_TOKENS, engineAnswer: '', signal }
  return { status: 'answered', reply: await provider.answer({ ...request, onText: () => undefined }) }
}
