import {
  createFakeAzureClient,
  createFakeCloud,
  getVault,
  getVaultAddress,
  seedSampleCompany,
} from '@keystow/fake-cloud'
import { base64 } from '@scure/base'
import { createVaultApi } from '../src'

export const cryptoServices = { crypto, base64 }

export function createSampleCloud(options = {}) {
  const cloud = createFakeCloud({ crypto, transitionMs: 0, ...options })
  const company = seedSampleCompany(cloud.state)
  const controller = new AbortController()
  const client = createFakeAzureClient(cloud, company.administrator, controller.signal)
  const getAddress = (vaultName) => getVaultAddress(cloud.state, getVault(cloud.state, vaultName))
  return {
    cloud,
    company,
    client,
    controller,
    getAddress,
    api: createVaultApi(client),
    requests: cloud.recordRequests(),
  }
}

/** Advances Jest's fake timers until `promise` settles, and returns its value or its error. */
export async function settle(promise) {
  let outcome = null
  promise.then(
    (value) => {
      outcome = { value }
    },
    (error) => {
      outcome = { error }
    }
  )
  while (!outcome) await jest.advanceTimersByTimeAsync(100)
  return outcome
}
