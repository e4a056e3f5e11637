import { matchesFormat, type SecretFormat } from './contentTypes'

/** Without a limit, the output of deeply nested input would be quadratic in size. */
const MAX_INDENT_DEPTH = 12

// Both formatters only move whitespace. Parsing and serialising would round long numbers and rewrite escapes.
const JSON_TOKEN_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"|\{\s*\}|\[\s*\]|[^\s"{}[\],:]+|\S/g
const XML_TOKEN_PATTERN = /<!--[\s\S]*?-->|<!\[CDATA\[[\s\S]*?\]\]>|<(?:[^>"']|"[^"]*"|'[^']*')*>|[^<]+/g

function startLine(depth: number): string {
  return `\n${'  '.repeat(Math.min(depth, MAX_INDENT_DEPTH))}`
}

function indentJson(text: string): string {
  let depth = 0
  const formatToken = (token: string): string => {
    if (token === '{' || token === '[') return token + startLine(++depth)
    if (token === '}' || token === ']') return startLine(--depth) + token
    if (token === ',') return token + startLine(depth)
    return token === ':' ? ': ' : token
  }
  return (text.match(JSON_TOKEN_PATTERN) ?? []).map(formatToken).join('')
}

function getXmlTokenType(token: string): 'open' | 'close' | 'text' | 'leaf' {
  if (!token.startsWith('<') || token.startsWith('<![CDATA[')) return 'text'
  if (token.startsWith('</')) return 'close'
  return /^<[!?]/.test(token) || token.endsWith('/>') ? 'leaf' : 'open'
}

function indentXml(text: string): string {
  let depth = 0
  let previousType = 'text'
  const formatToken = (token: string): string => {
    const type = getXmlTokenType(token)
    if (type === 'close') depth -= 1
    const isInline = type === 'text' || previousType === 'text' || (type === 'close' && previousType === 'open')
    const output = isInline ? token : startLine(depth) + token
    if (type === 'open') depth += 1
    previousType = type
    return output
  }
  return (text.match(XML_TOKEN_PATTERN) ?? [])
    .filter((token) => token.trim() !== '')
    .map(formatToken)
    .join('')
}

/** For display only. Returns `value` itself unless it is valid JSON or XML, as `format` says. */
export function indentValue(value: string, format: SecretFormat | null): string {
  if ((format !== 'json' && format !== 'xml') || !matchesFormat(value, format)) return value
  return format === 'json' ? indentJson(value) : indentXml(value)
}
