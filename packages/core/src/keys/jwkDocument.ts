export type JsonObject = Record<string, unknown>

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value)
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    // The SyntaxError quotes the input, which holds the private key.
    return undefined
  }
}

/**
 * Undoes what keyboards, mail programs and chat tools do to JSON, and returns it as an array.
 * No member that defines a key contains a space or a quote, and the caller checks the numbers against each other.
 */
function repairJson(text: string): string {
  const objects = text
    .slice(text.indexOf('{'), text.lastIndexOf('}') + 1)
    // Windows PowerShell writes UTF-16, whose ASCII characters each come with a zero byte.
    .replaceAll('\0', '')
    .replace(/[\s\u00ad\u200b-\u200f\u2060]+/g, '')
    .replace(/[“”„«»‘’']/g, '"')
    .replaceAll('—', '--')
    .replace(/,([}\]])/g, '$1')
    .replaceAll('}{', '},{')
  return `[${objects}]`
}

/** Unwraps a JWKS, `{ keys: […] }`, and an Azure key bundle, `{ key: {…} }`. */
function unwrapKeys(value: unknown): unknown[] {
  if (!isJsonObject(value) || 'kty' in value) return [value]
  if (Array.isArray(value.keys)) return value.keys
  return [isJsonObject(value.key) ? value.key : value]
}

/** Returns the candidate JWKs in `text`, or null when `text` is not JSON. */
export function findJwkObjects(text: string): JsonObject[] | null {
  if (!text.includes('{') || !text.includes('}')) return null
  const value = parseJson(text) ?? parseJson(repairJson(text))
  // An environment file or a log holds the JWK as a JSON string.
  if (typeof value === 'string') return findJwkObjects(value)
  return value === undefined ? null : [value].flat().flatMap(unwrapKeys).filter(isJsonObject)
}
