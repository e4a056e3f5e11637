import { fromTagEntries, isSameName, type KnownVault, type TagEntry } from '@keystow/core'
import {
  type CertificateWithKey,
  createImportPayload,
  type KeyFileFormat,
  prepareImport,
  suggestItemName,
} from '@keystow/core/certificates'
import { Button, MessageBox, PasswordField, StateView, TextField, useConfirm, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router, useLocalSearchParams } from 'expo-router'
import FileUpIcon from 'lucide-react-native/icons/file-up'
import { type ReactNode, useState } from 'react'
import { ActionNotice } from '../../components/errors/ErrorViews'
import { bindTextField, getFieldError, validateItemName } from '../../components/forms/formHelpers'
import { TagsField, validateTags } from '../../components/forms/TagsField'
import { useForm } from '../../components/forms/useForm'
import { useNameConflict } from '../../components/forms/useNameConflict'
import { useAction } from '../../components/hooks/useAction'
import { useWriteOnce } from '../../components/hooks/useWriteOnce'
import { WriteButton } from '../../components/navigation/FormScreen'
import { getItemHref } from '../../components/navigation/navigation'
import { Screen } from '../../components/navigation/Screen'
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard'
import { recordCurrentVersion } from '../../stores/currentVersions'
import { useItemList } from '../../stores/useInventory'
import { useScope } from '../../stores/useScope'
import { useCaptureProtection } from '../security'
import { ChainSummary } from './components/ChainSummary'
import { ChipsField } from './components/ChipsField'
import { FileRow } from './components/FileRow'
import { TaskProgress } from './components/TaskProgress'
import { describeFileProblem } from './describeFileProblem'
import { FORMAT_OPTIONS } from './labels'
import { useImportFile } from './useImportFile'

interface ImportValues {
  name: string
  format: KeyFileFormat
  tags: TagEntry[]
}

export function ImportCertificateScreen({ vault }: { vault: KnownVault }): ReactNode {
  const { t } = useLingui()
  const scope = useScope()
  const confirm = useConfirm()
  const showToast = useToast()
  const writeOnce = useWriteOnce()
  const { items } = useItemList(vault.name, 'certificate')
  const { name: initialName = '' } = useLocalSearchParams<{ name?: string }>()
  const [password, setPassword] = useState('')
  const form = useForm<ImportValues>({
    initialValues: { name: initialName, format: 'pfx', tags: [] },
    validate: ({ name, tags }) => ({ name: validateItemName(name), tags: validateTags(tags) }),
    onSubmit: (values) => certificate && save.run(values, certificate),
  })
  const { file, certificate, problem, needsPassword, progress, pick, unlock, cancel } = useImportFile(
    ({ format, chain }) => {
      setPassword('')
      void form.setValues((values) => ({ ...values, format, name: values.name || suggestItemName(chain[0].subject) }))
    }
  )
  const leaveScreen = useDiscardGuard(form.dirty || certificate !== undefined)
  const existingItem = items.find((item) => isSameName(item.name, form.values.name))
  useCaptureProtection(needsPassword === true)

  const save = useAction(async (values: ImportValues, opened: CertificateWithKey): Promise<void> => {
    const { name, format } = values
    const isConfirmed =
      !existingItem ||
      (await confirm({
        title: t`Add a version to ${name}?`,
        message: t`The imported certificate becomes the current version, and apps get it from now on.`,
        confirmLabel: t`Add version`,
      }))
    if (!isConfirmed) return

    const { chain } = opened
    const payload = await createImportPayload(scope.services.crypto, opened, format)
    const tags = { ...existingItem?.tags, ...fromTagEntries(values.tags) }
    const write = prepareImport(scope.api, vault, {
      name,
      tags,
      chain,
      payload,
      isNewVersion: existingItem !== undefined,
    })
    const { metadata } = await writeOnce([values, chain[0].der], write)
    recordCurrentVersion(scope, metadata)
    showToast({ message: t`Imported ${name}` })
    leaveScreen(() => router.dismissTo(getItemHref(metadata)))
  })
  const nameConflict = useNameConflict(vault, 'certificate', form.values.name, save)
  const vaultName = vault.name

  function renderNotice(): ReactNode {
    if (progress !== null) return <TaskProgress label={t`Opening the file…`} value={progress} onCancel={cancel} />
    if (problem && !needsPassword) return <MessageBox isAlert tone="danger" {...describeFileProblem(problem)} />
    return (
      nameConflict.notice ?? (
        <ActionNotice action={pick.error ? pick : { ...save, retry: async () => void (await form.submitForm()) }} />
      )
    )
  }

  function renderButton(): ReactNode {
    if (certificate)
      return (
        <WriteButton
          label={t`Import`}
          isDisabled={pick.isPending}
          isLoading={save.isPending}
          onPress={form.submitForm}
        />
      )
    if (!needsPassword) return <Button label={t`Choose file`} isLoading={pick.isPending} onPress={pick.run} />
    return <Button label={t`Open file`} isLoading={unlock.isPending} onPress={() => unlock.run(password)} />
  }

  return (
    <Screen
      title={t`Import certificate`}
      subtitle={t`Into ${vaultName}`}
      accessory={renderNotice()}
      footer={renderButton()}
    >
      {file && <FileRow fileName={file.name} isDisabled={progress !== null || save.isPending} onPress={pick.run} />}
      {needsPassword && (
        <PasswordField
          label={t`File password`}
          hint={t`It opens the file on this device and isn't sent anywhere.`}
          error={problem && describeFileProblem(problem).title}
          returnKeyType="go"
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={() => unlock.run(password)}
        />
      )}
      {!certificate && !needsPassword && (
        <StateView
          icon={FileUpIcon}
          tone="certificate"
          title={t`Choose a PFX, P12 or PEM file`}
          message={t`It must hold the certificate and its private key. You'll see a summary before anything is sent.`}
        />
      )}
      {certificate && (
        <ChainSummary chain={certificate.chain} unrelatedCount={certificate.unrelatedCount}>
          <TextField
            label={t`Name`}
            hint={nameConflict.hint && t`This name exists, so the import adds a version.`}
            hintColor="warning"
            {...bindTextField(form, 'name')}
          />
          <ChipsField
            label={t`Store as`}
            options={FORMAT_OPTIONS}
            value={form.values.format}
            onChange={(format) => form.setFieldValue('format', format)}
          />
          <TagsField
            value={form.values.tags}
            error={getFieldError(form, 'tags')}
            onChange={(tags) => form.setFieldValue('tags', tags)}
          />
        </ChainSummary>
      )}
    </Screen>
  )
}
