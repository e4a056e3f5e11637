import { createPersistedStore, ITEM_KINDS, memoizeByOwner, type PersistedStore } from '@keystow/core'
import { type ModelMessage, REPLY_OUTCOMES, REPLY_SOURCES, subnetPlanSchema } from '@keystow/core/assistant'
import { z } from 'zod'
import type { AccountScope } from '../../stores/accountScope'

/** Keeps the stored history well below Android's limit of 2 MB per entry. */
const MAX_EXCHANGE_COUNT = 30

const attachmentSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('items'),
    rows: z.array(z.object({ kind: z.enum(ITEM_KINDS), vaultName: z.string(), name: z.string() })),
    totalCount: z.int(),
  }),
  z.object({ type: z.literal('vaults'), rows: z.array(z.string()), totalCount: z.int() }),
  z.object({
    type: z.literal('counts'),
    rows: z.array(z.object({ label: z.string(), itemCount: z.int() })),
    totalCount: z.int(),
  }),
  z.object({ type: z.literal('names'), rows: z.array(z.object({ name: z.string(), description: z.string() })) }),
  z.object({ type: z.literal('subnets'), plan: subnetPlanSchema }),
  z.object({ type: z.literal('examples'), topic: z.enum(['all', 'names', 'subnets']) }),
])

const messageSchema = z.object({ id: z.string(), text: z.string(), tokens: z.int(), createdAt: z.number() })

const answerSchema = messageSchema.extend({
  role: z.literal('assistant'),
  source: z.enum(REPLY_SOURCES),
  outcome: z.enum(REPLY_OUTCOMES),
  isTokenCountEstimated: z.boolean(),
  sentRequest: z.object({ url: z.string().nullable(), body: z.string() }).nullable(),
  /** The base URL of the server that answered, or null on the device. */
  baseUrl: z.string().nullable(),
  /** What the app adds to a model's reply, such as the vaults that it could not read. */
  caveat: z.string(),
  attachment: attachmentSchema.nullable(),
})

const exchangeSchema = z.object({ question: messageSchema.extend({ role: z.literal('user') }), answer: answerSchema })

export type Attachment = z.infer<typeof attachmentSchema>
export type Answer = z.infer<typeof answerSchema>
export type Exchange = z.infer<typeof exchangeSchema>

/** Oldest first. */
export const getChatHistory = memoizeByOwner(
  ({ storage }: AccountScope): PersistedStore<Exchange[]> =>
    createPersistedStore({ storage, key: 'chat', version: 1, schema: z.array(exchangeSchema), initialState: [] })
)

/** Appends `exchange` and drops an earlier attempt at the same question id. */
export function saveExchange(scope: AccountScope, exchange: Exchange): Promise<void> {
  return getChatHistory(scope).update((exchanges) =>
    [...exchanges.filter(({ question }) => question.id !== exchange.question.id), exchange].slice(-MAX_EXCHANGE_COUNT)
  )
}

/** Returns only what the model at `baseUrl` has seen already, so that a change of provider discloses nothing. */
export function getModelHistory(exchanges: readonly Exchange[], baseUrl: string | null): ModelMessage[] {
  return exchanges
    .filter(({ answer }) => answer.baseUrl === baseUrl && answer.sentRequest && answer.outcome === 'complete')
    .flatMap(({ question, answer }) => [question, answer].map(({ role, text }) => ({ role, content: text })))
}
