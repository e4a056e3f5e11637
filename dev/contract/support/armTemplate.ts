import Ajv from 'ajv'
import { readContractFile } from './contractFiles'

const ajv = new Ajv({ strict: false, validateSchema: false, allErrors: true })

/** A request holds no template expressions, and may have no property that the schema does not name. */
function toRequestSchema(node) {
  if (Array.isArray(node)) return node.map(toRequestSchema)
  if (typeof node !== 'object' || node === null) return node
  if (node.oneOf?.at(-1).$ref?.endsWith('/expression')) return toRequestSchema(node.oneOf[0])
  const schema = Object.fromEntries(Object.entries(node).map(([name, value]) => [name, toRequestSchema(value)]))
  return node.type === 'object' ? { additionalProperties: false, ...schema } : schema
}

/** Returns what is wrong with a PUT body, according to the Microsoft.KeyVault ARM template schema of its API version. */
export function findTemplateProblems({ url, bodyText }) {
  const apiVersion = url.searchParams.get('api-version')
  const { resourceDefinitions, definitions } = readContractFile(
    `openapi/arm-template-schemas/${apiVersion}/Microsoft.KeyVault.json`
  )
  const segments = url.pathname.split('/Microsoft.KeyVault/')[1].split('/')
  const types = segments.filter((_segment, index) => index % 2 === 0)
  const resource = {
    type: `Microsoft.KeyVault/${types.join('/')}`,
    apiVersion,
    name: segments.at(-1),
    ...JSON.parse(bodyText),
  }

  ajv.validate(toRequestSchema({ ...resourceDefinitions[types.join('_')], definitions }), resource)
  return (ajv.errors ?? []).map(({ instancePath, message }) => `${url.pathname}: body${instancePath} ${message}`)
}
