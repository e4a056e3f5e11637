import * as fc from 'fast-check'
import { FIXTURE_PASSWORD, readFixture } from '../../tests/certificateFixtures'
import { createImportPayload, createPrivateExport, readImportFile } from './certificateFiles'
import { toBinaryString, toBytes } from './formats/bytes'
import { parseAsn1 } from './formats/readAsn1'
import { createNumber, encodeDer } from './formats/writeAsn1'
import { getThumbprint } from './formats/x509'

const RSA_THUMBPRINT = '0E9C9A146FE5DC44A21151A70A9114D6FE6DC5CA'
const PEM_TEXT = readFixture('pkcs8-key-first.pem').toString()
const [KEY_BLOCK, CERTIFICATE_BLOCK] = PEM_TEXT.split(/(?=-----BEGIN)/)

function readFile(content, password) {
  return readImportFile({ crypto }, Buffer.from(content), password)
}

async function readThumbprint(content, password) {
  const { value, problem } = await readFile(content, password)
  return problem ?? getThumbprint(value.chain[0])
}

describe('layouts', () => {
  test.each([
    ['UTF-16 text', Buffer.from(`\uFEFF${PEM_TEXT}`, 'utf16le')],
    ['carriage returns only', PEM_TEXT.replaceAll('\n', '\r')],
    ['indented lines', PEM_TEXT.replaceAll('\n', '\n    ')],
    ['one line', PEM_TEXT.replaceAll('\n', ' ')],
    ['escaped line breaks', JSON.stringify(PEM_TEXT)],
    [
      'bag attributes between blocks',
      `Bag Attributes\n    localKeyID: 01\n${KEY_BLOCK}subject=CN=a\n${CERTIFICATE_BLOCK}`,
    ],
    ['repeated blocks', PEM_TEXT + PEM_TEXT],
    ['its key after 100 certificates', CERTIFICATE_BLOCK.repeat(100) + KEY_BLOCK],
  ])('a PEM file with %s is read', async (_description, content) => {
    expect(await readThumbprint(content)).toBe(RSA_THUMBPRINT)
  })

  test('a PFX file saved as base64 is read', async () => {
    expect(await readThumbprint(readFixture('rsa-3des.pfx').toString('base64'), FIXTURE_PASSWORD)).toBe(RSA_THUMBPRINT)
  })

  test('a password typed with decomposed accents opens the file', async () => {
    const password = 'pässwörd-密码'.normalize('NFD')
    expect(await readThumbprint(readFixture('rsa-unicode-password-aes256.pfx'), password)).toBe(RSA_THUMBPRINT)
  })

  test('certificates outside the chain are counted and left out', async () => {
    const { value } = await readFile(readFixture('chain.pem') + CERTIFICATE_BLOCK)
    expect([value.chain.length, value.unrelatedCount]).toEqual([3, 1])
  })
})

describe('refusals', () => {
  test.each([
    ['password_required', readFixture('rsa-aes256.pfx'), ''],
    ['password_required', readFixture('pkcs8-encrypted.pem'), ''],
    ['wrong_password', readFixture('rsa-rc2.p12'), 'incorrect'],
    ['wrong_password', readFixture('pkcs8-encrypted.pem'), 'incorrect'],
    ['no_certificate', KEY_BLOCK, ''],
    ['multiple_private_keys', readFixture('chain.pem') + KEY_BLOCK, ''],
    ['unrecognized_format', '%PDF-1.7', ''],
    ['empty_file', '', ''],
    ['file_too_large', Buffer.alloc(1024 * 1024 + 1), ''],
  ])('%s (case %#)', async (problem, content, password) => {
    expect(await readFile(content, password)).toEqual({ problem })
  })

  test('an extreme iteration count is refused before any derivation', async () => {
    const pfx = parseAsn1(toBinaryString(readFixture('rsa-aes256.pfx')))
    pfx.value[2].value[2] = createNumber(2_000_000_000)
    const onProgress = jest.fn()

    const result = await readImportFile({ crypto, onProgress }, toBytes(encodeDer(pfx)), FIXTURE_PASSWORD)

    expect(result).toEqual({ problem: 'too_many_iterations' })
    expect(onProgress).not.toHaveBeenCalled()
  })
})

describe('damaged files', () => {
  const PROPERTY_OPTIONS = { seed: 6, numRuns: 60 }
  const FILE_NAMES = [
    'rsa-aes256.pfx',
    'rsa-rc2.p12',
    'ec-p256.pfx',
    'pkcs1-rsa.pem',
    'sec1-ec-parameters.pem',
    'pkcs8-encrypted.pem',
  ]
  const flipBits = (bytes, index, mask) =>
    bytes.map((byte, byteIndex) => (byteIndex === index % bytes.length ? byte ^ mask : byte))
  const maskArbitrary = fc.integer({ min: 1, max: 255 })

  test.each(FILE_NAMES)('%s cut short gives a named problem', async (fileName) => {
    const bytes = readFixture(fileName)
    const property = fc.asyncProperty(fc.nat(bytes.length - 2), async (length) => {
      const { problem } = await readFile(bytes.subarray(0, length), FIXTURE_PASSWORD)
      expect(problem).toMatch(/^(empty_file|malformed_file|unrecognized_format|no_private_key|no_certificate)$/)
    })
    await fc.assert(property, PROPERTY_OPTIONS)
  })

  test.each(FILE_NAMES)('%s with an altered byte gives a named problem or the unaltered key', async (fileName) => {
    const bytes = readFixture(fileName)
    const { privateKey } = (await readFile(bytes, FIXTURE_PASSWORD)).value
    const property = fc.asyncProperty(fc.nat(), maskArbitrary, async (index, mask) => {
      const { value, problem } = await readFile(flipBits(bytes, index, mask), FIXTURE_PASSWORD)
      expect(problem ?? value.privateKey).toEqual(problem ? expect.any(String) : privateKey)
    })
    await fc.assert(property, PROPERTY_OPTIONS)
  })
})

describe('progress', () => {
  test('a PFX with many iterations asks for its password without trying the empty one', async () => {
    const pfx = parseAsn1(toBinaryString(readFixture('rsa-aes256.pfx')))
    pfx.value[2].value[2] = createNumber(600_000)
    const onProgress = jest.fn()

    expect(await readImportFile({ crypto, onProgress }, toBytes(encodeDer(pfx)))).toEqual({
      problem: 'password_required',
    })
    expect(onProgress).not.toHaveBeenCalled()
  })

  test('progress rises to 1', async () => {
    const fractions = []
    const task = { crypto, onProgress: (fraction) => fractions.push(fraction) }
    await readImportFile(task, readFixture('rsa-aes256.pfx'), FIXTURE_PASSWORD)
    expect(fractions.map((fraction) => Math.round(fraction * 100))).toEqual([16, 33, 42, 100])
  })

  test('a PEM file with many certificates can be stopped before its end', async () => {
    const controller = new AbortController()
    const task = { crypto, signal: controller.signal, onProgress: () => controller.abort() }
    const reading = readImportFile(task, Buffer.from(PEM_TEXT + CERTIFICATE_BLOCK.repeat(100)))
    await expect(reading).rejects.toMatchObject({ kind: 'cancelled' })
  })

  test('an aborted read rejects as cancelled', async () => {
    const reading = readImportFile(
      { crypto, signal: AbortSignal.abort() },
      readFixture('rsa-3des.pfx'),
      FIXTURE_PASSWORD
    )
    await expect(reading).rejects.toMatchObject({ kind: 'cancelled' })
  })
})

describe('conversion', () => {
  test('a PEM upload has a PKCS #8 key and then the chain from the leaf', async () => {
    const { value } = await readFile(readFixture('chain-reversed.pem'))
    expect((await createImportPayload(crypto, value, 'pem')).value).toBe(readFixture('chain.pem').toString())
  })

  test("a PFX upload doesn't carry the user's password", async () => {
    const { value } = await readFile(readFixture('rsa-aes256.pfx'), FIXTURE_PASSWORD)
    expect((await createImportPayload(crypto, value, 'pfx')).password).not.toBe(FIXTURE_PASSWORD)
  })

  test.each(['pfx', 'pem'])('a private %s export opens only with its password', async (format) => {
    const { value } = await createPrivateExport({ crypto }, PEM_TEXT, { format, password: 'export password' })
    expect([await readThumbprint(value), await readThumbprint(value, 'export password')]).toEqual([
      'password_required',
      RSA_THUMBPRINT,
    ])
  })
})
