import { CLOUDS, createAzureClient, createTransport, createVaultApi } from '@keystow/core'
import { readContractFile } from './contractFiles'

export const RECORDED_VAULT = {
  name: 'vaultname',
  vaultUri: 'https://vaultname.vault.azure.net',
  tenantId: '11111111-1111-4111-8111-000000000001',
}

/** Returns the exchanges of `recordings/{name}.json` in time order. */
export function readRecording(name) {
  return readContractFile(`recordings/${name}.json`)
}

/** Returns the app's client on a transport that answers with the responses of `exchanges`, one after another. */
export function createReplayApi(exchanges) {
  const remainingExchanges = [...exchanges]
  const transport = createTransport(async () => {
    const { status, responseHeaders, responseBody } = remainingExchanges.shift()
    const body = responseBody === null || responseBody === '' ? null : JSON.stringify(responseBody)
    return new Response(body, { status, headers: responseHeaders })
  })
  const tokens = {
    getAccessToken: async () => 'token',
    getIdentity: async (tenantId) => ({ tenantId, objectId: '11111111-1111-4111-8111-000000000002' }),
    invalidateAccessToken: () => undefined,
  }
  return createVaultApi(
    createAzureClient({ cloud: CLOUDS.commercial, transport, tokens, signal: new AbortController().signal })
  )
}
