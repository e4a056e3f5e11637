import { base64 } from '@scure/base'
import { createEncryptedStorage } from './encryptedStorage'
import { createMemoryStorage } from './keyValueStorage'

function createStorages(secureStorage = createMemoryStorage(), storage = createMemoryStorage()) {
  return { storage, secureStorage, encrypted: createEncryptedStorage({ storage, secureStorage, crypto, base64 }) }
}

test('a later launch reads a value with the key from the keychain', async () => {
  const { storage, secureStorage, encrypted } = createStorages()
  await encrypted.setItem('entry', 'naïve 🔑')
  expect(await createStorages(secureStorage, storage).encrypted.getItem('entry')).toBe('naïve 🔑')
})

test('the stored entry does not contain the value', async () => {
  const { storage, encrypted } = createStorages()
  await encrypted.setItem('entry', 'orders-db-password')
  const [, , ciphertext] = (await storage.getItem('entry')).split('.')
  expect(Buffer.from(ciphertext, 'base64').includes('orders-db-password')).toBe(false)
})

test('an entry that was copied to another key reads as missing', async () => {
  const { storage, encrypted } = createStorages()
  await encrypted.setItem('entry', 'value')
  await storage.setItem('other', await storage.getItem('entry'))
  expect(await encrypted.getItem('other')).toBeNull()
})

test('an entry reads as missing once the keychain has lost its key', async () => {
  const { storage, encrypted } = createStorages()
  await encrypted.setItem('entry', 'value')
  expect(await createStorages(createMemoryStorage(), storage).encrypted.getItem('entry')).toBeNull()
})

test.each(['', 'text', 'v1.!.!', 'v1.AAAA.AAAA', 'v2.AAAA.AAAA'])('the entry %j reads as missing', async (entry) => {
  const { storage, encrypted } = createStorages()
  await storage.setItem('entry', entry)
  expect(await encrypted.getItem('entry')).toBeNull()
})

test('a keychain failure is not remembered', async () => {
  const { secureStorage, encrypted } = createStorages()
  jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain locked'))
  await expect(encrypted.setItem('entry', 'value')).rejects.toThrow('Keychain locked')
  await expect(encrypted.setItem('entry', 'value')).resolves.toBeUndefined()
})
