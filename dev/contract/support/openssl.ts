import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

/** Runs the `openssl` command in a temporary directory that is deleted after the test file. */
export function createOpenSsl() {
  const directory = mkdtempSync(path.join(tmpdir(), 'keystow-openssl-'))
  afterAll(() => rmSync(directory, { recursive: true }))
  return {
    /** `commandLine` is split at spaces. Returns the standard output. */
    run: (commandLine) =>
      execFileSync('openssl', commandLine.split(' ').filter(Boolean), {
        cwd: directory,
        stdio: 'pipe',
        encoding: 'utf8',
      }),
    readFile: (name) => readFileSync(path.join(directory, name)),
    writeFile: (name, content) => writeFileSync(path.join(directory, name), content),
  }
}
