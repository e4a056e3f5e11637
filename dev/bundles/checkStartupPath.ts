import assert from 'node:assert/strict'
import { buildSync } from 'esbuild'

/** expo-router evaluates the layouts at launch, and any other route only when it is opened. */
const STARTUP_FILES = ['index.ts', 'src/app/**/_layout.tsx', 'src/app/welcome.tsx', 'src/app/(app)/(tabs)/index.tsx']
const DEFERRED_PATTERN =
  /dev\/fake-cloud\/|features\/(assistant|certificates)\/|core\/src\/(assistant\/|certificates\/index)|^node-forge|^@react-native-ai/

/** Asserts that no static import leads from the start-up files to certificate, assistant or demo code. */
export function checkStartupPath(appDirectory: string): void {
  const { metafile } = buildSync({
    absWorkingDir: appDirectory,
    entryPoints: STARTUP_FILES,
    outdir: 'unused',
    bundle: true,
    write: false,
    metafile: true,
    packages: 'external',
    alias: { '@keystow/core': '../../packages/core/src', '@keystow/ui': '../../packages/ui/src' },
    logLevel: 'error',
  })
  const staticImports = Object.values(metafile.inputs).flatMap(({ imports }) =>
    imports.filter(({ kind }) => kind === 'import-statement')
  )
  assert.deepEqual(
    staticImports.map(({ path }) => path).filter((path) => DEFERRED_PATTERN.test(path)),
    []
  )
  console.log(
    `The start-up path has ${Object.keys(metafile.inputs).length} of the project's modules, and none that is deferred.`
  )
}
