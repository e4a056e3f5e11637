import { hasVaultResource, type KnownVault } from '@keystow/core'
import {
  type BackupFileProblem,
  type BackupTarget,
  type CollectedBackup,
  collectBackup,
  encodeBackupFile,
} from '@keystow/core/backup'
import { useLingui } from '@lingui/react/macro'
import dayjs from 'dayjs'
import { useState } from 'react'
import { type Action, useAction } from '../../components/hooks/useAction'
import type { OutgoingFile } from '../../services/Files'
import { useScope } from '../../stores/useScope'
import { useAuthenticate } from '../security'
import { toFileProblem } from './describeFileProblem'
import { type Batch, useBatch } from './useBatch'

interface BackupState {
  batch: Batch
  /** Adds `targets` to the result so far and writes the file. A null passphrase writes a plain file. */
  create: Action<[targets: readonly BackupTarget[], passphrase: string | null]>
  share: Action<[]>
  result: CollectedBackup | null
  /** True while there is a file that the user has not yet been offered to save. */
  hasUnsavedFile: boolean
  problem: BackupFileProblem | null
}

export function useBackup(vault: KnownVault): BackupState {
  const { t } = useLingui()
  const { api, account, services } = useScope()
  const authenticate = useAuthenticate()
  const batch = useBatch()
  const [output, setOutput] = useState<{ result: CollectedBackup; file: OutgoingFile; isShared: boolean } | null>(null)
  const [problem, setProblem] = useState<BackupFileProblem | null>(null)
  const vaultName = vault.name

  async function writeFile({ entries, failures }: CollectedBackup, passphrase: string | null): Promise<OutgoingFile> {
    const createdAt = services.clock.getTime()
    const { subscriptionId = null, location = null } = hasVaultResource(vault) ? vault : {}
    const isComplete = failures.length === 0
    const manifest = { createdAt, environment: account.environment, vaultName, subscriptionId, location, isComplete }
    return {
      name: `${vaultName}-${dayjs(createdAt).format('YYYY-MM-DD-HHmm')}${isComplete ? '' : '-partial'}.keystow`,
      mimeType: 'application/octet-stream',
      content: await encodeBackupFile(services, { manifest, entries }, passphrase),
    }
  }

  const create = useAction(async (targets: readonly BackupTarget[], passphrase: string | null) => {
    // Whoever can restore the file can read its values, so it is guarded like a private export.
    if (!output && !(await authenticate(t`Back up ${vaultName}`))) return
    setProblem(null)
    try {
      const { entries, failures } = await collectBackup(api, vault, targets, batch.start())
      const result = { entries: [...(output?.result.entries ?? []), ...entries], failures }
      setOutput({ result, file: await writeFile(result, passphrase), isShared: false })
    } catch (error) {
      setProblem(toFileProblem(error))
      setOutput(null)
    }
  })

  const share = useAction(async () => {
    if (!output) return
    await services.files.shareFile(output.file)
    setOutput({ ...output, isShared: true })
  })

  const hasUnsavedFile = output !== null && output.result.entries.length > 0 && !output.isShared
  return { batch, create, share, problem, hasUnsavedFile, result: output?.result ?? null }
}
