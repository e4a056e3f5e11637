import { settle } from '../../tests/sampleCloud'
import { CLOUDS } from '../model/cloud'
import { createAzureClient } from './azureClient'
import { runLongOperation } from './polling'

const RESOURCE_URL = 'https://management.azure.com/resource'
const STATUS_URL = 'https://management.azure.com/status'

async function runWithResponses(responses) {
  const urls = []
  const transport = async ({ url }) => {
    urls.push(url)
    return { status: 200, headers: {}, ...responses[urls.length - 1] }
  }
  const tokens = { getAccessToken: async () => 'token' }
  const client = createAzureClient({
    cloud: CLOUDS.commercial,
    transport,
    tokens,
    signal: new AbortController().signal,
  })
  return { urls, ...(await settle(runLongOperation(client, { method: 'PUT', url: RESOURCE_URL, tenantId: 'tenant' }))) }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('Azure-AsyncOperation is polled until it succeeds', async () => {
  const { urls } = await runWithResponses([
    { status: 201, headers: { 'azure-asyncoperation': STATUS_URL } },
    { body: { status: 'InProgress' } },
    { body: { status: 'Succeeded' } },
  ])
  expect(urls).toEqual([RESOURCE_URL, STATUS_URL, STATUS_URL])
})

test('Location is polled while it answers 202', async () => {
  const { urls } = await runWithResponses([
    { status: 202, headers: { location: STATUS_URL } },
    { status: 202 },
    { status: 200 },
  ])
  expect(urls).toEqual([RESOURCE_URL, STATUS_URL, STATUS_URL])
})

test('without a polling header the resource is read until it is provisioned', async () => {
  const { urls } = await runWithResponses([
    { body: { properties: { provisioningState: 'RegisteringDns' } } },
    { body: { properties: { provisioningState: 'Succeeded' } } },
  ])
  expect(urls).toEqual([RESOURCE_URL, RESOURCE_URL])
})

test("a failure in a 200 body rejects with Azure's reason", async () => {
  const { error } = await runWithResponses([
    { status: 202, headers: { 'azure-asyncoperation': STATUS_URL } },
    { body: { status: 'Failed', error: { code: 'SubnetIsFull', message: 'The subnet is full.' } } },
  ])
  expect(error).toMatchObject({ kind: 'operationFailed', details: { reason: 'The subnet is full.' } })
})

test('a polling URL on another host is not requested', async () => {
  const { urls, error } = await runWithResponses([{ status: 202, headers: { location: 'https://example.com/status' } }])
  expect({ urls, kind: error.kind }).toEqual({ urls: [RESOURCE_URL], kind: 'untrustedUrl' })
})
