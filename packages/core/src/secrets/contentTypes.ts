import { XMLValidator } from 'fast-xml-parser'

export const SECRET_FORMATS = ['json', 'xml', 'connectionString', 'apiKey'] as const
export type SecretFormat = (typeof SECRET_FORMATS)[number]

/** The content type that the app writes for each format. Azure treats content types as free text. */
export const CONTENT_TYPES: Record<SecretFormat, string> = {
  json: 'application/json',
  xml: 'application/xml',
  connectionString: 'text/x-connection-string',
  apiKey: 'text/x-api-key',
}

const FORMAT_PATTERNS: Record<SecretFormat, RegExp> = {
  json: /(^|[/+])json\s*(;|$)/i,
  xml: /(^|[/+])xml\s*(;|$)/i,
  connectionString: /connection[-_ ]?string/i,
  apiKey: /api[-_ ]?key/i,
}

/** Also recognises the spellings that other tools write, such as `text/xml` or `ConnectionString`. */
export function getSecretFormat(contentType: string | null): SecretFormat | null {
  return SECRET_FORMATS.find((format) => FORMAT_PATTERNS[format].test(contentType ?? '')) ?? null
}

export interface ConnectionStringPart {
  key: string
  value: string
}

/** Returns null unless `text` is `key=value` pairs separated by `;`. A quoted or braced value may contain `;`. */
export function parseConnectionString(text: string): ConnectionStringPart[] | null {
  // A braced value never spans the next `={`, so that unclosed braces cost linear time.
  const pairPattern =
    /([^=;]+)=(\s*(?:"(?:[^"]|"")*"|'(?:[^']|'')*'|\{(?:[^}=]|=(?!\s*\{)|\}\})*\})\s*|[^;]*)(?:;[;\s]*|$)/y
  const parts: ConnectionStringPart[] = []
  while (pairPattern.lastIndex < text.length) {
    const [, key = '', value = ''] = pairPattern.exec(text) ?? []
    if (key.trim() === '') return null
    parts.push({ key: key.trim(), value })
  }
  return parts.length > 0 ? parts : null
}

function isJson(text: string): boolean {
  try {
    JSON.parse(text)
    return true
  } catch {
    return false
  }
}

export function matchesFormat(value: string, format: SecretFormat): boolean {
  switch (format) {
    case 'json':
      return isJson(value)
    case 'xml':
      return XMLValidator.validate(value) === true
    case 'connectionString':
      return parseConnectionString(value) !== null
    case 'apiKey':
      return true
  }
}
