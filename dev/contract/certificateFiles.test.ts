import { X509Certificate } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import {
  applyPolicySettings,
  createImportPayload,
  createPrivateExport,
  createPublicExport,
  decodeCertificate,
  formatSigningRequest,
  getThumbprint,
  prepareMerge,
  readImportFile,
  readPolicySettings,
  readSignedReply,
} from '@keystow/core/certificates'
import { createOpenSsl } from './support/openssl'
import { createSampleCloud } from './support/sampleCloud'

const PASSWORD = 'pässwörd-密码-🔑'
const KEY_OPTIONS = {
  rsa: 'rsa:2048',
  'P-256': 'ec -pkeyopt ec_paramgen_curve:P-256',
  'P-384': 'ec -pkeyopt ec_paramgen_curve:P-384',
  'P-521': 'ec -pkeyopt ec_paramgen_curve:P-521',
  'P-256K': 'ec -pkeyopt ec_paramgen_curve:secp256k1',
  ed25519: 'ed25519',
}
const ALTERNATIVE_NAMES = 'DNS:a.example.com,IP:192.0.2.1,IP:2001:db8::1,otherName:msUPN;UTF8:a@corp.example'
const LEGACY_PROVIDER = '-provider default -provider legacy'

const openssl = createOpenSsl()

beforeAll(() => {
  for (const [name, options] of Object.entries(KEY_OPTIONS)) {
    openssl.run(
      `req -x509 -newkey ${options} -noenc -subj /CN=${name} -addext subjectAltName=${ALTERNATIVE_NAMES} -keyout ${name}.key -out ${name}.crt`
    )
  }
})

function getExpectedThumbprint(certificate) {
  return new X509Certificate(certificate).fingerprint.replaceAll(':', '')
}

async function readThumbprint(content, password) {
  const { value, problem } = await readImportFile({ crypto }, Buffer.from(content), password)
  return problem ?? getThumbprint(value.chain[0])
}

describe("OpenSSL's files", () => {
  test('each kind of alternative name is read', () => {
    const { raw } = new X509Certificate(openssl.readFile('rsa.crt'))
    expect(decodeCertificate(raw.toString('base64')).alternativeNames).toEqual([
      'a.example.com',
      '192.0.2.1',
      '2001:db8::1',
      'a@corp.example',
    ])
  })

  test.each([
    ['P-384', '-keypbe AES-128-CBC -certpbe AES-192-CBC -macalg sha512', PASSWORD],
    ['P-521', '-keypbe DES-EDE3-CBC -certpbe NONE -macalg sha384', PASSWORD],
    ['P-256K', '-legacy', PASSWORD],
    ['P-256', '-legacy', ''],
    ['P-256', '-legacy -keypbe PBE-SHA1-2DES -certpbe PBE-SHA1-RC2-128 -macalg md5', PASSWORD],
    ['rsa', '-legacy -keypbe PBE-MD5-DES -certpbe PBE-SHA1-RC2-64', PASSWORD],
    ['rsa', '-keypbe NONE -certpbe NONE -nomac', ''],
    ['rsa', '-nomac', PASSWORD],
    ['rsa', '-noiter -nomaciter -macalg sha224', 'x'.repeat(200)],
    ['rsa', '-iter 100000 -name friendly -LMK', PASSWORD],
  ])('a %s PFX made with %s is read', async (name, options, password) => {
    openssl.run(`pkcs12 -export -in ${name}.crt -inkey ${name}.key -passout pass:${password} -out in.pfx ${options}`)
    expect(await readThumbprint(openssl.readFile('in.pfx'), password)).toBe(
      getExpectedThumbprint(openssl.readFile(`${name}.crt`))
    )
  })

  test('of two authorities with one name, the chain has the one that signed', async () => {
    openssl.run('req -x509 -key P-384.key -subj /CN=authority -days 100 -out signer.crt')
    openssl.run('req -x509 -key P-521.key -subj /CN=authority -days 200 -out rekeyed.crt')
    openssl.run('req -x509 -key rsa.key -subj /CN=leaf -CA signer.crt -CAkey P-384.key -out leaf.crt')
    const content = Buffer.concat(['rsa.key', 'leaf.crt', 'rekeyed.crt', 'signer.crt'].map(openssl.readFile))

    const { value } = await readImportFile({ crypto }, content)

    expect(getThumbprint(value.chain[1])).toBe(getExpectedThumbprint(openssl.readFile('signer.crt')))
  })

  // A fixture, because `-pbmac1_pbkdf2` needs OpenSSL 3.4.
  test('a PFX with a PBMAC1 MAC is read', async () => {
    const content = readFileSync(path.join(__dirname, '../fixtures/pbmac1.pfx'))
    expect(await readThumbprint(content, PASSWORD)).toBe('F6A8534C311573789CF295BBE3ACAB0B18AB04D6')
  })

  test.each([
    ['rsa', 'rsa -traditional -aes256'],
    ['rsa', 'rsa -traditional -des3'],
    ['rsa', `rsa -traditional -des ${LEGACY_PROVIDER}`],
    ['rsa', 'pkcs8 -topk8 -v1 PBE-SHA1-3DES'],
    ['rsa', 'pkcs8 -topk8 -v2 des3 -v2prf hmacWithSHA1'],
    ['P-256', 'ec -aes128'],
    ['P-384', 'ec -no_public'],
    ['P-521', 'ec -conv_form compressed'],
    ['P-256K', 'pkcs8 -topk8 -v2 aes-192-cbc -v2prf hmacWithSHA512'],
  ])('a %s PEM key made with %s is read', async (name, command) => {
    const certificate = openssl.readFile(`${name}.crt`)
    const key = openssl.run(`${command} -in ${name}.key -passout pass:${PASSWORD}`)
    expect(await readThumbprint(certificate + key, PASSWORD)).toBe(getExpectedThumbprint(certificate))
  })

  test.each([
    ['ed25519', 'pkey', 'unsupported_key_type'],
    ['rsa', 'pkcs8 -topk8 -v2 camellia-256-cbc', 'unsupported_encryption'],
    ['rsa', 'pkcs8 -topk8 -scrypt', 'unsupported_encryption'],
  ])('a %s key made with %s is refused as %s', async (name, command, problem) => {
    const key = openssl.run(`${command} -in ${name}.key -passout pass:${PASSWORD}`)
    expect(await readThumbprint(openssl.readFile(`${name}.crt`) + key, PASSWORD)).toBe(problem)
  })
})

async function requestCertificate(settings) {
  const { api, getAddress } = createSampleCloud()
  const vault = getAddress('kv-sandbox-dev')
  const defaults = {
    ...readPolicySettings({}),
    subject: 'CN=app.example.com, O=Exämple, C=GB',
    alternativeNames: ['app.example.com', 'pki@example.com'],
  }
  const policy = applyPolicySettings({}, { ...defaults, ...settings })
  return { api, vault, operation: await api.certificates.create(vault, { name: 'app', policy, tags: {} }) }
}

describe('OpenSSL reads', () => {
  test.each(['cer', 'pem'])('a public export as %s', async (format) => {
    const { api, vault } = await requestCertificate({ issuerName: 'Self' })
    const { encodedCertificate } = await api.certificates.get(vault, { name: 'app' })
    openssl.writeFile('public', createPublicExport(decodeCertificate(encodedCertificate), format))

    expect(openssl.run('x509 -in public -noout -subject -nameopt RFC2253,-esc_msb -ext subjectAltName')).toMatch(
      /^subject=CN=app.example.com,O=Exämple,C=GB\n.*\n +DNS:app.example.com, email:pki@example.com\n$/
    )
  })

  test.each([{ keyType: 'RSA' }, { keyType: 'EC', curve: 'P-384' }, { keyType: 'EC', curve: 'P-521' }])(
    "the valid signature of the fake's certificate for %j",
    async (settings) => {
      const { api, vault } = await requestCertificate({ issuerName: 'Self', ...settings })
      const { encodedCertificate } = await api.certificates.get(vault, { name: 'app' })
      const certificate = new X509Certificate(Buffer.from(encodedCertificate, 'base64'))
      expect(certificate.verify(certificate.publicKey)).toBe(true)
    }
  )

  test.each([
    ['pfx', { keyType: 'RSA', format: 'pem' }],
    ['pfx', { keyType: 'EC', format: 'pfx' }],
    ['pem', { keyType: 'RSA', format: 'pfx' }],
    ['pem', { keyType: 'EC', format: 'pem' }],
  ])('a private export as %s of %j, whose key fits its certificate', async (format, settings) => {
    const { api, vault } = await requestCertificate({ issuerName: 'Self', ...settings })
    await api.certificates.get(vault, { name: 'app' })
    const secret = await api.secrets.getValue(vault, { name: 'app' })
    openssl.writeFile(
      'private',
      (await createPrivateExport({ crypto }, secret.value, { format, password: PASSWORD })).value
    )

    const input = `-in private -passin pass:${PASSWORD}`
    expect(openssl.run(`pkey ${input} -pubout`)).toBe(openssl.run(`x509 ${input} -pubkey -noout`))
    expect(() => openssl.run('pkey -in private -passin pass:incorrect')).toThrow()
  })

  test('the PFX that an import uploads', async () => {
    const { value } = await readImportFile(
      { crypto },
      Buffer.concat([openssl.readFile('P-256.crt'), openssl.readFile('P-256.key')])
    )
    const payload = await createImportPayload(crypto, value, 'pfx')
    openssl.writeFile('upload.pfx', Buffer.from(payload.value, 'base64'))
    expect(openssl.run(`pkcs12 -in upload.pfx -passin pass:${payload.password} -noenc`)).toContain(
      openssl.readFile('P-256.key').toString()
    )
  })
})

describe('a request signed by an OpenSSL authority', () => {
  test.each([
    ['PEM', 'x509 -in signed.crt', 'RSA', 1],
    ['DER', 'x509 -in signed.crt -outform DER', 'EC', 1],
    ['PKCS #7 in PEM', 'crl2pkcs7 -nocrl -certfile ed25519.crt -certfile signed.crt', 'EC', 2],
    ['PKCS #7 in DER', 'crl2pkcs7 -nocrl -certfile ed25519.crt -certfile signed.crt -outform DER', 'RSA', 2],
  ])('merges as %s to a completed certificate', async (_format, command, keyType, chainLength) => {
    const { api, vault, operation } = await requestCertificate({ issuerName: 'Unknown', keyType })
    openssl.writeFile('request.csr', formatSigningRequest(operation.signingRequest))
    openssl.run('x509 -req -in request.csr -CA ed25519.crt -CAkey ed25519.key -copy_extensions copy -out signed.crt')
    openssl.run(`${command} -out reply`)

    const { value: chain } = await readSignedReply(crypto, openssl.readFile('reply'), operation.signingRequest)
    const { encodedCertificate } = await prepareMerge(api, vault, 'app', chain).write()

    expect(chain).toHaveLength(chainLength)
    expect(getThumbprint(decodeCertificate(encodedCertificate))).toBe(
      getExpectedThumbprint(openssl.readFile('signed.crt'))
    )
    expect((await api.certificates.findOperation(vault, 'app')).status).toBe('completed')
  })
})
