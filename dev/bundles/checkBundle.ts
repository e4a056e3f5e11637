import assert from 'node:assert/strict'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const MAX_BYTECODE_BYTES = 10_000_000

/** Asserts the bytecode size, and that of `dev/` only the demo's fake cloud is in the bundle. */
export function checkBundle(outputDirectory: string, platform: string): void {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform)
  const bytecodeFiles = readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.hbc'))
    .map((name) => path.join(bundleDirectory, name))

  const sources: string[] = bytecodeFiles.flatMap((file) => JSON.parse(readFileSync(`${file}.map`, 'utf8')).sources)
  const developmentSources = sources.filter((source) => /(^|\/)dev\//.test(source) && !source.includes('node_modules/'))
  assert.notEqual(developmentSources.length, 0, `The ${platform} source map lists no file of dev/fake-cloud`)
  assert.deepEqual(
    developmentSources.filter((source) => !source.includes('dev/fake-cloud/')),
    []
  )

  const byteCount = bytecodeFiles.reduce((total, file) => total + statSync(file).size, 0)
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode from ${sources.length} modules`)
  assert(byteCount < MAX_BYTECODE_BYTES, `The ${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`)
}
