import { execFileSync } from 'node:child_process'
import { rmSync } from 'node:fs'
import path from 'node:path'
import { checkBundle } from './checkBundle'
import { checkAndroidProject, checkIosProject } from './checkNativeProjects'
import { checkStartupPath } from './checkStartupPath'

const APP_DIRECTORY = path.join(__dirname, '../../apps/mobile')
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist')
const PLATFORMS = ['ios', 'android'] as const

function runExpo(...args: string[]): void {
  const env = { ...process.env, APP_VARIANT: 'production', CI: '1' }
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: APP_DIRECTORY,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  })
}

checkStartupPath(APP_DIRECTORY)

runExpo('export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', OUTPUT_DIRECTORY)
for (const platform of PLATFORMS) checkBundle(OUTPUT_DIRECTORY, platform)

runExpo('prebuild', '--clean', '--no-install')
checkIosProject(path.join(APP_DIRECTORY, 'ios'))
checkAndroidProject(path.join(APP_DIRECTORY, 'android'))
// `npm run ios` and `npm run android` would otherwise reuse these production projects for a development build.
for (const platform of PLATFORMS) rmSync(path.join(APP_DIRECTORY, platform), { recursive: true })
console.log('The generated iOS and Android projects declare only the expected permissions.')
