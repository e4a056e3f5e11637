import {
  createPrivateExport,
  type FileProblem,
  type KeyFileFormat,
  MIN_EXPORT_PASSWORD_LENGTH,
} from '@keystow/core/certificates'
import { Field, MessageBox, PasswordField, RadioRows } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { type ReactNode, useState } from 'react'
import { bindTextField, type FormErrors } from '../../components/forms/formHelpers'
import { useForm } from '../../components/forms/useForm'
import { useAction } from '../../components/hooks/useAction'
import { FormScreen } from '../../components/navigation/FormScreen'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard'
import { useServices } from '../../services/Services'
import { useScope } from '../../stores/useScope'
import { useAuthenticate, useCaptureProtection } from '../security'
import { TaskProgress } from './components/TaskProgress'
import { describeFileProblem } from './describeFileProblem'
import { useCryptoTask } from './useCryptoTask'
import { MIME_TYPES } from './useShareFile'

interface ExportValues {
  format: KeyFileFormat
  password: string
  repeatedPassword: string
}

const INITIAL_VALUES: ExportValues = { format: 'pfx', password: '', repeatedPassword: '' }

function validateExport({ password, repeatedPassword }: ExportValues): FormErrors<ExportValues> {
  return {
    password:
      password.length < MIN_EXPORT_PASSWORD_LENGTH
        ? t`Use at least ${MIN_EXPORT_PASSWORD_LENGTH} characters.`
        : undefined,
    repeatedPassword: repeatedPassword === password ? undefined : t`The passwords don't match.`,
  }
}

function ProblemNotice({ problem }: { problem: FileProblem }): ReactNode {
  const description =
    problem === 'no_private_key'
      ? { title: t`This key isn't exportable`, message: t`Azure keeps the key of this version in the vault.` }
      : describeFileProblem(problem)
  return <MessageBox isAlert tone="danger" {...description} />
}

export function ExportPrivateKeyScreen({ vault, item: { name } }: ItemScreenProps): ReactNode {
  const { api } = useScope()
  const { files } = useServices()
  const authenticate = useAuthenticate()
  const task = useCryptoTask()
  const [problem, setProblem] = useState<FileProblem>()
  const form = useForm({
    initialValues: INITIAL_VALUES,
    validate: validateExport,
    onSubmit: (values) => exportKey.run(values),
  })
  const leaveScreen = useDiscardGuard(form.values.password !== '')
  useCaptureProtection(true)

  const exportKey = useAction(async ({ format, password }: ExportValues): Promise<void> => {
    setProblem(undefined)
    if (!(await authenticate(t`Export the private key of ${name}`))) return
    const result = await task.run(async (cryptoTask) => {
      const options = { signal: cryptoTask.signal }
      // The certificate's secret has the same name and version.
      const { metadata } = await api.certificates.get(vault, { name }, options)
      const secret = await api.secrets.getValue(vault, metadata, options)
      return createPrivateExport(cryptoTask, secret.value, { format, password })
    })
    if (!result.value) return setProblem(result.problem)
    await files.shareFile({ name: `${name}.${format}`, mimeType: MIME_TYPES[format], content: result.value })
    leaveScreen()
  })

  const formatOptions = [
    { value: 'pfx', label: 'PFX', description: t`For Windows, Java and Azure services` },
    { value: 'pem', label: 'PEM', description: t`For Linux and most web servers` },
  ] as const
  const progressNotice =
    task.progress === null ? undefined : (
      <TaskProgress label={t`Preparing the file…`} value={task.progress} onCancel={task.cancel} />
    )

  return (
    <FormScreen
      title={t`Export private key`}
      subtitle={name}
      submitLabel={t`Export`}
      save={exportKey}
      notice={problem ? <ProblemNotice problem={problem} /> : progressNotice}
      onSubmit={form.submitForm}
    >
      <MessageBox
        tone="warning"
        title={t`This file holds the private key`}
        message={t`Anyone with the file and its password can use the certificate. Send them separately.`}
      />
      <Field label={t`Format`}>
        <RadioRows
          label={t`Format`}
          options={formatOptions}
          value={form.values.format}
          onChange={(format) => form.setFieldValue('format', format)}
        />
      </Field>
      <PasswordField
        label={t`Password`}
        hint={t`At least ${MIN_EXPORT_PASSWORD_LENGTH} characters. Keystow doesn't keep it.`}
        {...bindTextField(form, 'password')}
      />
      <PasswordField label={t`Repeat password`} {...bindTextField(form, 'repeatedPassword')} />
    </FormScreen>
  )
}
