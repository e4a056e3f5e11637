import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import plist from '@expo/plist'

function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8')
}

export function checkIosProject(projectDirectory: string): void {
  const info = plist.parse(readText(projectDirectory, 'Keystow/Info.plist'))
  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'))
  assert.deepEqual(usageKeys.sort(), ['NSFaceIDUsageDescription', 'NSLocalNetworkUsageDescription'])
  for (const key of usageKeys) assert.match(info[key], /^Keystow /)
  assert.deepEqual({ ...info.NSAppTransportSecurity }, { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true })
  assert.deepEqual([...info.UIBackgroundModes].sort(), ['processing'])

  const entitlements = plist.parse(readText(projectDirectory, 'Keystow/Keystow.entitlements'))
  assert.deepEqual(Object.keys(entitlements), [])
}

export function checkAndroidProject(projectDirectory: string): void {
  const manifest = readText(projectDirectory, 'app/src/main/AndroidManifest.xml')
  const permissionElements = manifest.match(/<uses-permission [^>]+>/g) ?? []
  const getPermissionNames = (isRemoved: boolean): (string | undefined)[] =>
    permissionElements
      .filter((element) => element.includes('tools:node="remove"') === isRemoved)
      .map((element) => element.match(/android:name="[\w.]+\.(\w+)"/)?.[1])
      .sort()

  assert.deepEqual(getPermissionNames(false), ['INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE'])
  assert.deepEqual(getPermissionNames(true), [
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'RECEIVE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ])
  assert.match(manifest, /android:allowBackup="false"/)
  assert.match(manifest, /android:usesCleartextTraffic="true"/)

  const gradleProperties = readText(projectDirectory, 'gradle.properties')
  assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=200$/m)
  assert.match(gradleProperties, /^android\.enableMinifyInReleaseBuilds=false$/m)
}
