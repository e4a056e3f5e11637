import { readFileSync } from 'node:fs'
import path from 'node:path'

export const FIXTURE_PASSWORD = 'Test-Passw0rd'

export function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../../../dev/fixtures/certificates', fileName))
}
