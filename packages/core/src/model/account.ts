import { z } from 'zod'
import { CLOUD_ENVIRONMENTS } from './cloud'

export const accountSchema = z.object({
  /** Stable for one user in one cloud, so that a repeated sign-in replaces the account. */
  id: z.string(),
  environment: z.enum(CLOUD_ENVIRONMENTS),
  /** The tenant that issued the first token. Guest tenants are discovered from it. */
  tenantId: z.string(),
  clientId: z.string(),
  displayName: z.string(),
  username: z.string(),
  addedAt: z.number(),
  /** As of the last sync. */
  status: z.enum(['signedIn', 'signInRequired']),
})

export type Account = z.infer<typeof accountSchema>
