import type { CloudState, FakeUser } from '../state/cloudState'
import { addSecret, addSubscription, addTenant, addUser, addVault, grantRoles } from './builders'

const TEAMS = ['orders', 'billing', 'search', 'identity', 'catalog', 'shipping', 'mobile', 'analytics', 'support']
const PURPOSES = [
  'db-password',
  'api-key',
  'client-secret',
  'queue-connection',
  'signing-secret',
  'storage-key',
  'token',
]

export interface LargeEstateOptions {
  subscriptionCount: number
  /** One vault per entry, with that many secrets. */
  secretCounts: readonly number[]
  /** Starts every secret's name. */
  namePrefix?: string
}

/** Adds a tenant of the given size for benchmarks and scale tests, and returns its administrator. */
export function seedLargeEstate(
  state: CloudState,
  { subscriptionCount, secretCounts, namePrefix = '' }: LargeEstateOptions
): FakeUser {
  const tenant = addTenant(state, 'Enterprise Group', 'enterprise.example')
  const user = addUser(state, tenant, 'auditor', 'Auditor')

  for (let subscriptionIndex = 0; subscriptionIndex < subscriptionCount; subscriptionIndex += 1) {
    const subscription = addSubscription(state, tenant, `Business unit ${subscriptionIndex + 1}`)
    grantRoles(state, user, subscription, ['owner', 'vaultAdministrator'])

    for (let vaultIndex = subscriptionIndex; vaultIndex < secretCounts.length; vaultIndex += subscriptionCount) {
      const vault = addVault(state, subscription, {
        name: `kv-${TEAMS[vaultIndex % TEAMS.length]}-${String(vaultIndex).padStart(3, '0')}`,
      })
      for (let index = 0; index < (secretCounts[vaultIndex] ?? 0); index += 1) {
        const sequence = vaultIndex + index
        const team = TEAMS[sequence % TEAMS.length] ?? ''
        const expiresInDays = sequence % 5 === 0 ? undefined : ((sequence * 37) % 400) - 9.5
        addSecret(state, vault, {
          name: `${namePrefix}${team}-${PURPOSES[sequence % PURPOSES.length]}-${index}`,
          values: ['sample'],
          tags: { team },
          expiresInDays,
        })
      }
    }
  }
  return user
}
