import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

export const CONTRACT_DIRECTORY = path.resolve(process.env.AZURE_CONTRACT_DIR)

export function readContractFile(relativePath) {
  return JSON.parse(readFileSync(path.join(CONTRACT_DIRECTORY, relativePath), 'utf8').replace(/^\uFEFF/, ''))
}

export function listOpenApiFiles() {
  return readdirSync(path.join(CONTRACT_DIRECTORY, 'openapi/specification'), { recursive: true })
    .filter((name) => name.endsWith('.json') && !name.includes('examples'))
    .map((name) => path.posix.join('openapi/specification', name))
}
