import path from 'node:path'
import Ajv from 'ajv'
import { listOpenApiFiles, readContractFile } from './contractFiles'

/** Microsoft publishes no OpenAPI file for 2026-02-01 in the contract directory, so the nearest one describes its routes. */
const DOCUMENT_VERSIONS = { '2026-02-01': '2023-07-01' }

const documents = new Map(listOpenApiFiles().map((file) => [file, readContractFile(file)]))
const ajv = new Ajv({
  strict: false,
  validateFormats: false,
  validateSchema: false,
  unicodeRegExp: false,
  allErrors: true,
})

function resolveReference(node, file) {
  if (!node.$ref) return { node, file }
  const [relativeFile, pointer] = node.$ref.split('#')
  const targetFile = relativeFile ? path.posix.join(path.posix.dirname(file), relativeFile) : file
  const target = pointer
    .split('/')
    .slice(1)
    .reduce((parent, key) => parent[key], documents.get(targetFile))
  return resolveReference(target, targetFile)
}

/**
 * Returns a self-contained schema for the parts of `schema` that `value` uses, which avoids the documents' cycles.
 * `allOf` is merged, and properties that the schema does not name are refused.
 */
function inlineSchema(schema, schemaFile, value) {
  const { node, file } = resolveReference(schema, schemaFile)
  const { allOf = [], properties, items, additionalProperties, required = [], ...keywords } = node
  if (items)
    return { ...keywords, items: Array.isArray(value) ? value.map((entry) => inlineSchema(items, file, entry)) : {} }
  if (!properties && allOf.length === 0) return keywords

  const parents = allOf.map((parent) => inlineSchema(parent, file, value))
  const usedProperties = Object.entries(properties ?? {})
    .filter(([name]) => value?.[name] !== undefined)
    .map(([name, property]) => [name, inlineSchema(property, file, value[name])])
  return {
    ...keywords,
    required: [...required, ...parents.flatMap((parent) => parent.required ?? [])],
    properties: Object.assign({}, ...parents.map((parent) => parent.properties), Object.fromEntries(usedProperties)),
    additionalProperties: additionalProperties !== undefined,
  }
}

function toPathPattern(template) {
  const source = template
    .replace(/^\/\{scope\}/, '/.+')
    .replace(/\{\w+-version\}/, '[^/]*')
    .replace(/\{[\w-]+\}/g, '[^/]+')
  return new RegExp(`^${source}$`, 'i')
}

const operations = [...documents].flatMap(([file, document]) =>
  Object.entries(document.paths ?? {}).flatMap(([template, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({
      file,
      method: method.toUpperCase(),
      version: document.info.version,
      pattern: toPathPattern(template),
      parameterCount: template.split('{').length,
      parameters: [...(pathItem.parameters ?? []), ...(operation.parameters ?? [])],
    }))
  )
)

/** Returns what is wrong with a request that the fake cloud recorded, according to Microsoft's OpenAPI documents. */
export function findRequestProblems({ method, url, bodyText }) {
  const apiVersion = url.searchParams.get('api-version')
  const label = `${method} ${url.pathname}`
  const [operation] = operations
    .filter((candidate) => candidate.method === method && candidate.pattern.test(url.pathname))
    .filter(({ version }) => version === (DOCUMENT_VERSIONS[apiVersion] ?? apiVersion))
    .sort((first, second) => first.parameterCount - second.parameterCount)
  if (!operation) return [`${label}: no such operation in api-version ${apiVersion}`]

  const parameters = operation.parameters.map((parameter) => resolveReference(parameter, operation.file))
  const queryNames = [
    '$skiptoken',
    ...parameters.filter(({ node }) => node.in === 'query').map(({ node }) => node.name),
  ]
  const problems = [...url.searchParams.keys()]
    .filter((name) => !queryNames.includes(name))
    .map((name) => `${label}: unknown query parameter ${name}`)

  const bodyParameter = parameters.find(({ node }) => node.in === 'body')
  if (!bodyText) return bodyParameter?.node.required ? [...problems, `${label}: missing body`] : problems
  if (!bodyParameter) return [...problems, `${label}: unexpected body`]
  const body = JSON.parse(bodyText)
  ajv.validate(inlineSchema(bodyParameter.node.schema, bodyParameter.file, body), body)
  return [
    ...problems,
    ...(ajv.errors ?? []).map(
      ({ instancePath, message, params }) => `${label}: body${instancePath} ${message} ${JSON.stringify(params)}`
    ),
  ]
}
