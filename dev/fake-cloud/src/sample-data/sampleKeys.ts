import type { Tags } from '@keystow/core'
import {
  createKeyContent,
  ENCRYPTION_OPERATIONS,
  type FakeLifetimeAction,
  SIGNING_OPERATIONS,
} from '../keys/keyContent'
import type { CloudState } from '../state/cloudState'
import { addVersion } from '../state/itemStore'
import { getUnixTimeInDays, getVault } from './builders'

interface KeySeed {
  name: string
  key: Parameters<typeof createKeyContent>[0]
  /** One version per entry, oldest first. */
  agesInDays: readonly number[]
  /** From each version's creation to its expiry. */
  lifetimeInDays?: number
  enabled?: boolean
  tags?: Tags
  policy?: { expiryTime?: string; rotate?: FakeLifetimeAction['trigger']; notifyBefore?: string }
}

const WRAPPING_OPERATIONS = ['wrapKey', 'unwrapKey']

const KEYS_BY_VAULT: Record<string, KeySeed[]> = {
  'kv-payments-prod': [
    {
      name: 'card-data-encryption',
      key: { kty: 'RSA-HSM', keySize: 3072, operations: ENCRYPTION_OPERATIONS },
      agesInDays: [214, 124, 34],
      lifetimeInDays: 365,
      tags: { team: 'payments', scope: 'pci' },
      policy: { expiryTime: 'P1Y', rotate: { timeAfterCreate: 'P90D' }, notifyBefore: 'P30D' },
    },
    {
      name: 'receipt-signing',
      key: { kty: 'EC-HSM', curve: 'P-384' },
      agesInDays: [410, 45],
      lifetimeInDays: 730,
      tags: { team: 'payments' },
      policy: { expiryTime: 'P2Y', rotate: { timeAfterCreate: 'P1Y' }, notifyBefore: 'P2M' },
    },
    { name: 'ledger-signing', key: { kty: 'EC', curve: 'P-256K' }, agesInDays: [152], tags: { team: 'treasury' } },
    { name: 'settlement-wrapping', key: { kty: 'oct-HSM', operations: WRAPPING_OPERATIONS }, agesInDays: [88] },
    { name: 'legacy-export', key: { kty: 'RSA' }, agesInDays: [690], enabled: false, tags: { status: 'retired' } },
  ],
  'kv-identity-prod': [
    {
      name: 'token-signing',
      key: { kty: 'EC' },
      agesInDays: [157, 74],
      lifetimeInDays: 90,
      tags: { team: 'identity' },
      policy: { expiryTime: 'P90D', notifyBefore: 'P30D' },
    },
    {
      name: 'saml-assertion-signing',
      key: { kty: 'RSA-HSM', operations: SIGNING_OPERATIONS },
      agesInDays: [121],
      lifetimeInDays: 540,
      policy: { expiryTime: 'P18M', rotate: { timeBeforeExpiry: 'P60D' }, notifyBefore: 'P90D' },
    },
  ],
  'kv-data-prod': [
    {
      name: 'storage-encryption',
      key: { kty: 'RSA', keySize: 4096, operations: WRAPPING_OPERATIONS },
      agesInDays: [243, 61],
      policy: { rotate: { timeAfterCreate: 'P6M' } },
    },
  ],
  'kv-payments-dev': [{ name: 'test-encryption', key: { kty: 'RSA' }, agesInDays: [96, 12] }],
  'kv-platform-shared': [
    { name: 'release-signing', key: { kty: 'EC', curve: 'P-521' }, agesInDays: [203], lifetimeInDays: 1095 },
  ],
}

function addKey(state: CloudState, vaultName: string, seed: KeySeed): void {
  const { name, key, agesInDays, lifetimeInDays, enabled, tags, policy } = seed
  agesInDays.forEach((ageInDays, index) => {
    const created = getUnixTimeInDays(-ageInDays)
    const exp = lifetimeInDays === undefined ? undefined : getUnixTimeInDays(lifetimeInDays - ageInDays)
    const content = createKeyContent(key)
    if (policy && index === 0) {
      const { expiryTime, rotate, notifyBefore } = policy
      content.rotationPolicy = {
        lifetimeActions: [
          ...(rotate ? [{ trigger: rotate, action: { type: 'Rotate' } }] : []),
          ...(notifyBefore ? [{ trigger: { timeBeforeExpiry: notifyBefore }, action: { type: 'Notify' } }] : []),
        ],
        attributes: { expiryTime, created, updated: created },
      }
    }
    addVersion(state, getVault(state, vaultName), 'key', name, { content, tags, attributes: { enabled, created, exp } })
  })
}

export function seedSampleKeys(state: CloudState): void {
  for (const [vaultName, seeds] of Object.entries(KEYS_BY_VAULT)) {
    for (const seed of seeds) addKey(state, vaultName, seed)
  }
}
