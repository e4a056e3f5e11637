import { type CertificateWithKey, type FileProblem, readImportFile } from '@keystow/core/certificates'
import { useState } from 'react'
import { type Action, useAction } from '../../components/hooks/useAction'
import type { PickedFile } from '../../services/Files'
import { useServices } from '../../services/Services'
import { pickCertificateFile } from './pickCertificateFile'
import { useCryptoTask } from './useCryptoTask'

interface FileState {
  file?: PickedFile
  certificate?: CertificateWithKey
  problem?: FileProblem
  needsPassword?: boolean
}

interface ImportFile extends FileState {
  progress: number | null
  pick: Action<[]>
  unlock: Action<[password: string]>
  cancel(): void
}

/** Picks and opens a file on the device. A picked file is tried without a password first. */
export function useImportFile(onOpened: (certificate: CertificateWithKey) => void): ImportFile {
  const { files } = useServices()
  const task = useCryptoTask()
  const [state, setState] = useState<FileState>({})

  async function openFile(file: PickedFile, password?: string): Promise<void> {
    const { value: certificate, problem } = await task.run((cryptoTask) =>
      readImportFile(cryptoTask, file.bytes, password)
    )
    const needsPassword = problem === 'password_required' || problem === 'wrong_password'
    // A password that the user has not been asked for yet is not a problem.
    setState({
      file,
      certificate,
      needsPassword,
      problem: needsPassword && password === undefined ? undefined : problem,
    })
    if (certificate) onOpened(certificate)
  }

  const pick = useAction(async () => {
    const picked = await pickCertificateFile(files)
    if (picked?.value) await openFile(picked.value)
    else if (picked) setState({ problem: picked.problem })
  })

  const unlock = useAction(async (password: string) => {
    setState({ ...state, problem: undefined })
    if (state.file) await openFile(state.file, password)
  })

  return { ...state, progress: task.progress, pick, unlock, cancel: task.cancel }
}
