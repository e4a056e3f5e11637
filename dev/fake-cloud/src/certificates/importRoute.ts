import { DAY_MS, type Tags } from '@keystow/core'
import { CONTENT_TYPES, isHostName } from '@keystow/core/certificates'
import {
  catchFileProblem,
  getModulusBitCount,
  isSamePublicKey,
  type PrivateKey,
  parsePem,
  readFileContents,
  type X509Certificate,
} from '@keystow/core/certificates/formats'
import { FakeHttpError } from '../http/responses'
import { defineVaultRoute, type VaultRoute, type VaultRouteContext } from '../http/routing'
import { getCurrentVersion } from '../state/item'
import { certificateSerializer } from './certificateSerializer'
import { assertCanAddCertificate, storeChain } from './certificateStore'
import { toPrivateJwk } from './keyConversion'
import { assertValidPolicy, completePolicy, createPolicyKey, type PolicyInput } from './policies'

const AVERAGE_MONTH_MS = 30.44 * DAY_MS

interface ImportBody {
  value: string
  pwd?: string
  policy?: PolicyInput
  tags?: Tags
  attributes?: { enabled?: boolean }
}

interface Upload {
  leaf: X509Certificate
  issuers: X509Certificate[]
  privateKey: PrivateKey
}

/** Like Azure, it refuses a PEM key that is not unencrypted PKCS #8, and a PEM chain that does not start with the leaf. */
async function readUpload({ state, body }: VaultRouteContext<ImportBody>): Promise<Upload> {
  const expectedFormat = body.policy?.secret_props?.contentType === CONTENT_TYPES.pem ? 'pem' : 'pfx'
  const { value: contents } = await catchFileProblem(() => readFileContents(state, body.value, body.pwd ?? ''))
  const [leaf, ...issuers] = contents?.certificates ?? []
  const privateKey = contents?.format === expectedFormat ? contents.privateKey : null
  const blocks = contents ? await parsePem(state, body.value) : []
  const hasAcceptedBlocks = blocks.every(({ label }) => label === 'PRIVATE KEY' || label === 'CERTIFICATE')
  if (!leaf || !privateKey || !isSamePublicKey(privateKey, leaf.publicKey) || !hasAcceptedBlocks) {
    throw new FakeHttpError(400, 'BadParameter', 'The specified X.509 certificate content is in an unexpected format.')
  }
  return { leaf, issuers, privateKey }
}

function derivePolicy({ leaf, privateKey }: Upload, input: PolicyInput = {}): PolicyInput {
  const keyFields = privateKey.type === 'RSA' ? { key_size: getModulusBitCount(privateKey) } : { crv: privateKey.curve }
  return {
    ...input,
    key_props: { kty: privateKey.type, ...keyFields, ...input.key_props },
    x509_props: {
      subject: leaf.subject,
      sans: { dns_names: leaf.alternativeNames.filter(isHostName) },
      ekus: [],
      key_usage: [],
      validity_months: Math.max(1, Math.round((leaf.notAfter - leaf.notBefore) / AVERAGE_MONTH_MS)),
    },
  }
}

export const importRoute: VaultRoute = defineVaultRoute<ImportBody>(
  'POST',
  '/certificates/:name/import',
  { kind: 'certificate', action: 'import' },
  async (context) => {
    const { tags, attributes } = context.body
    const name = context.getParameter('name')
    assertCanAddCertificate(context, name, tags)
    const upload = await readUpload(context)
    const policy = completePolicy(derivePolicy(upload, context.body.policy))
    assertValidPolicy(policy, context.vault)

    const key = { ...createPolicyKey(policy), material: toPrivateJwk(upload.privateKey) }
    const source = { name, policy, key, tags, attributes: { enabled: attributes?.enabled } }
    const item = await storeChain(context, source, [upload.leaf.der, ...upload.issuers.map(({ der }) => der)])
    return { body: await certificateSerializer.toBundle(context, item, getCurrentVersion(item)) }
  }
)
