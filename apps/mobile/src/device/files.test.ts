import { getDocumentAsync } from 'expo-document-picker'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { FileTooLargeError } from '../services/Files'
import { createDeviceFiles } from './files'

/** File contents by path. */
const mockDisk = new Map()

jest.mock('expo-crypto', () => ({ randomUUID: () => 'id' }))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => {
  function createEntry(...parts) {
    const uri = parts.map((part) => part.uri ?? part).join('/')
    const paths = () => [...mockDisk.keys()].filter((path) => `${path}/`.startsWith(`${uri}/`))
    return {
      uri,
      name: uri.split('/').at(-1),
      exists: paths().length > 0,
      size: mockDisk.get(uri)?.length,
      create: () => undefined,
      bytes: async () => mockDisk.get(uri),
      write: async (content) => mockDisk.set(uri, content),
      list: () => paths().map((path) => createEntry(uri, path.slice(uri.length + 1).split('/')[0])),
      delete: () => paths().map((path) => mockDisk.delete(path)),
    }
  }
  return { File: createEntry, Directory: createEntry, Paths: { cache: 'cache', document: { parentDirectory: 'app' } } }
})

const OUTGOING_FILE = { name: 'key.pfx', mimeType: 'application/x-pkcs12', content: 'key' }

beforeEach(() => {
  mockDisk.clear()
  jest.useFakeTimers()
})
afterEach(() => jest.restoreAllMocks())

test('a launch deletes the files that a crash left, and no others', () => {
  const paths = [
    'cache/exports/id/a',
    'cache/DocumentPicker/b',
    'app/tmp/app.id-Inbox/c',
    'app/tmp/other',
    'cache/other',
  ]
  for (const path of paths) mockDisk.set(path, '')
  createDeviceFiles()
  expect([...mockDisk.keys()]).toEqual(['app/tmp/other', 'cache/other'])
})

test('the copy of a file that is too large is deleted', async () => {
  const files = createDeviceFiles()
  mockDisk.set('copy', 'abc')
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'copy', name: 'a.pfx' }] })

  await expect(files.pickFile(2)).rejects.toBeInstanceOf(FileTooLargeError)
  expect(mockDisk.size).toBe(0)
})

test('on iOS a shared file is deleted when the sheet closes', async () => {
  await createDeviceFiles().shareFile(OUTGOING_FILE)
  expect(mockDisk.size).toBe(0)
})

test('on Android a shared file stays readable for five minutes', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  await createDeviceFiles().shareFile(OUTGOING_FILE)
  const fileCountAfterSharing = mockDisk.size

  jest.advanceTimersByTime(5 * 60_000)

  expect([fileCountAfterSharing, mockDisk.size]).toEqual([1, 0])
})

test('on Android a failed share deletes the file at once', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  shareAsync.mockRejectedValueOnce(new Error('No activity'))

  await expect(createDeviceFiles().shareFile(OUTGOING_FILE)).rejects.toThrow('No activity')
  expect(mockDisk.size).toBe(0)
})
