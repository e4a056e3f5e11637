import type { CloudState } from '../state/cloudState'
import { addVersion } from '../state/itemStore'
import { getUnixTimeInDays, getVault } from './builders'

export function seedSampleCertificates(state: CloudState): void {
  const vault = getVault(state, 'kv-payments-prod')
  const attributes = { created: getUnixTimeInDays(-363), exp: getUnixTimeInDays(2) }
  addVersion(state, vault, 'certificate', 'api-example-com', { content: { subject: 'CN=api.example.com' }, attributes })
  addVersion(state, vault, 'secret', 'api-example-com', { content: { value: '' }, attributes, managed: true })
}
