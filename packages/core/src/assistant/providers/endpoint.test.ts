import { createMemoryStorage } from '../../storage/keyValueStorage'
import { parseEndpoint, readApiKey, storeApiKey } from './endpoint'

test.each([
  ['local', '192.168.1.20:11434', 'http://192.168.1.20:11434/v1'],
  ['local', ' http://10.0.0.5:8080/v1/ ', 'http://10.0.0.5:8080/v1'],
  ['local', 'http://172.31.0.1', 'http://172.31.0.1/v1'],
  ['local', 'Studio.local:1234', 'http://studio.local:1234/v1'],
  ['local', 'http://[fd12::1]:8080', 'http://[fd12::1]:8080/v1'],
  ['local', 'https://models.corp.example', 'https://models.corp.example/v1'],
  ['hosted', 'models.example.com', 'https://models.example.com/v1'],
  ['hosted', 'https://models.example.com/openai/v1/chat/completions', 'https://models.example.com/openai/v1'],
])('the %s address "%s" becomes %s', (kind, address, baseUrl) => {
  expect(parseEndpoint(kind, address)).toEqual({ baseUrl })
})

test.each([
  ['local', 'http://203.0.113.5', 'publicCleartext'],
  ['local', 'http://172.32.0.1', 'publicCleartext'],
  ['local', 'http://169.254.10.10', 'publicCleartext'],
  ['local', 'http://[2001:db8::1]', 'publicCleartext'],
  ['local', 'http://192.168.1.20.example.com', 'publicCleartext'],
  ['local', 'http://studio.local.example.com', 'publicCleartext'],
  ['local', 'http://192.168.1.20@example.com', 'hasCredentialsOrQuery'],
  ['hosted', 'https://models.example.com/v1?key=1', 'hasCredentialsOrQuery'],
  ['hosted', 'http://192.168.1.20', 'httpsRequired'],
  ['local', 'ftp://192.168.1.20', 'malformed'],
  ['local', 'my server', 'malformed'],
  ['local', '', 'malformed'],
])('the %s address "%s" is refused as %s', (kind, address, problem) => {
  expect(parseEndpoint(kind, address)).toEqual({ problem })
})

test.each([
  ['https://models.example.com/v1', 'key-1'],
  ['https://other.example.com/v1', null],
  ['https://models.example.com:8443/v1', null],
])('a key entered for https://models.example.com/v1 is read for %s as %s', async (baseUrl, expectedKey) => {
  const secureStorage = createMemoryStorage()
  await storeApiKey(secureStorage, 'hosted', 'https://models.example.com/v1', 'key-1')
  expect(await readApiKey(secureStorage, 'hosted', baseUrl)).toBe(expectedKey)
})
