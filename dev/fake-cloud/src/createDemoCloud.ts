import type { Account, FetchFunction, WebCrypto } from '@keystow/core'
import { createFakeCloud } from './createFakeCloud'
import { issueGrant } from './identity/tokens'
import { seedSampleCompany } from './sample-data/sampleCompany'

const DEMO_LATENCY_MS = 60

export interface DemoCloud {
  account: Account
  refreshToken: string
  fetch: FetchFunction
}

export function createDemoCloud(crypto: WebCrypto): DemoCloud {
  const { state, fetch } = createFakeCloud({ crypto, latencyMs: DEMO_LATENCY_MS })
  const { administrator } = seedSampleCompany(state)
  return {
    fetch,
    refreshToken: issueGrant(state, administrator, administrator.homeTenantId),
    account: {
      id: 'demo',
      environment: state.environment,
      tenantId: administrator.homeTenantId,
      clientId: crypto.randomUUID(),
      displayName: administrator.displayName,
      username: administrator.username,
      addedAt: Date.now(),
      status: 'signedIn',
    },
  }
}
