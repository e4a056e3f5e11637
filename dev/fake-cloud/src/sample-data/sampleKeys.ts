import type { CloudState } from '../state/cloudState'
import { addVersion } from '../state/itemStore'
import { getUnixTimeInDays, getVault } from './builders'

export function seedSampleKeys(state: CloudState): void {
  const attributes = { created: getUnixTimeInDays(-74), exp: getUnixTimeInDays(16) }
  addVersion(state, getVault(state, 'kv-identity-prod'), 'key', 'token-signing', { content: { kty: 'EC' }, attributes })
}
