import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { describeImport } from './describeImport'

async function printImportResult([file, password]: string[]): Promise<void> {
  if (!file) throw new Error('Usage: npm run -s parse:import -- FILE [PASSWORD]')
  // npm runs a script in the project root and passes the caller's directory as INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '.', file))
  console.log(JSON.stringify(await describeImport(bytes, password)))
}

printImportResult(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
