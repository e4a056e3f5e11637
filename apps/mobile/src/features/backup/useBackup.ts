import { hasVaultResource, type KnownVault } from '@keystow/core'
import {
  type BackupFileProblem,
  type BackupTarget,
  type CollectedBackup,
  collectBackup,
  encodeBackupFile,
} from '@keystow/core/backup'
import { getVaultLists } from '@keystow/core/inventory'
import { useLingui } from '@lingui/react/macro'
import dayjs from 'dayjs'
import { useState } from 'react'
import { type Action, useAction } from '../../components/hooks/useAction'
import type { OutgoingFile } from '../../services/Files'
import { useScope } from '../../stores/useScope'
import { useAuthenticate } from '../security'
import { toFileProblem } from './describeFileProblem'
import { type Batch, useBatch } from './useBatch'

export interface BackupOutput extends CollectedBackup {
  file: OutgoingFile
  isEncrypted: boolean
  /** True once the share sheet has been shown. It does not report whether the user saved the file. */
  isShared: boolean
}

interface BackupState {
  batch: Batch
  /** Adds `targets` to the output so far and writes the file. A null passphrase writes a plain file. */
  create: Action<[targets: readonly BackupTarget[], passphrase: string | null]>
  share: Action<[]>
  output: BackupOutput | null
  problem: BackupFileProblem | null
}

export function useBackup(vault: KnownVault): BackupState {
  const { t } = useLingui()
  const { api, account, inventory, services } = useScope()
  const authenticate = useAuthenticate()
  const batch = useBatch()
  const [output, setOutput] = useState<BackupOutput | null>(null)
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

  /** The cache supplies the total, because the backup starts before Azure has listed every item. */
  function estimateItemCount(targets: readonly BackupTarget[]): number {
    const lists = getVaultLists(inventory.store.getState(), vaultName)
    return targets.reduce((count, { kind, name }) => count + (name === null ? lists[kind].items.length : 1), 0)
  }

  const create = useAction(async (targets: readonly BackupTarget[], passphrase: string | null) => {
    const options = batch.start(estimateItemCount(targets))
    // Whoever can restore the file can read its values, so it is guarded like a private export.
    if (!output && !(await authenticate(t`Back up ${vaultName}`))) return
    setProblem(null)
    try {
      const backup = await collectBackup(api, vault, targets, options, output?.entries)
      const file = await writeFile(backup, passphrase)
      setOutput({ ...backup, file, isEncrypted: passphrase !== null, isShared: false })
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

  return { batch, create, share, output, problem }
}
