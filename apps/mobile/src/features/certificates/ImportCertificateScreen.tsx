import { isSameName, type KnownVault } from '@keystow/core'
import { type CertificateWithKey, suggestItemName } from '@keystow/core/certificates'
import { Button, MessageBox, PasswordField, StateView, TextField } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router, useLocalSearchParams } from 'expo-router'
import FileUpIcon from 'lucide-react-native/icons/file-up'
import { type ReactNode, useState } from 'react'
import { ActionNotice } from '../../components/errors/ErrorViews'
import { bindTextField, getFieldError } from '../../components/forms/formHelpers'
import { TagsField, validateTags } from '../../components/forms/TagsField'
import { useForm } from '../../components/forms/useForm'
import { useNameConflict } from '../../components/forms/useNameConflict'
import { WriteButton } from '../../components/navigation/FormScreen'
import { getItemHref } from '../../components/navigation/navigation'
import { Screen } from '../../components/navigation/Screen'
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard'
import { useItemList } from '../../stores/useInventory'
import { useCaptureProtection } from '../security'
import { ChainSummary } from './components/ChainSummary'
import { ChipsField } from './components/ChipsField'
import { FileRow } from './components/FileRow'
import { TaskProgress } from './components/TaskProgress'
import { describeFileProblem } from './describeFileProblem'
import { FORMAT_OPTIONS } from './labels'
import { type ImportValues, useImportCertificate } from './useImportCertificate'
import { useImportFile } from './useImportFile'
import { useNameValidator } from './useNameValidator'

export function ImportCertificateScreen({ vault }: { vault: KnownVault }): ReactNode {
  const { t } = useLingui()
  const { items } = useItemList(vault.name, 'certificate')
  const validateName = useNameValidator(vault)
  const { name: initialName = '' } = useLocalSearchParams<{ name?: string }>()
  const [password, setPassword] = useState('')
  const [suggestedName, setSuggestedName] = useState('')
  const { file, certificate, problem, needsPassword, progress, pick, unlock, cancel } = useImportFile(fillForm)
  const form = useForm<ImportValues>({
    initialValues: { name: initialName, format: 'pfx', tags: [] },
    validate: ({ name, tags }) => ({ name: validateName(name), tags: validateTags(tags) }),
    onSubmit: submitImport,
  })
  const leaveScreen = useDiscardGuard(form.dirty || certificate !== undefined)
  const existingItem = items.find((item) => isSameName(item.name, form.values.name))
  const save = useImportCertificate(vault, existingItem, (version) =>
    leaveScreen(() => router.dismissTo(getItemHref(version)))
  )
  const nameConflict = useNameConflict(vault, 'certificate', form.values.name, save)
  const refusal = needsPassword ? undefined : problem
  const vaultName = vault.name
  useCaptureProtection(needsPassword === true)

  /** A name that was suggested for the previous file is replaced. One that the user chose stays. */
  function fillForm({ format, chain: [leaf] }: CertificateWithKey): void {
    const suggestion = suggestItemName(leaf.subject)
    const isReplaceable = (name: string): boolean => name === '' || (name === suggestedName && name !== initialName)
    setSuggestedName(suggestion)
    setPassword('')
    save.clearError()
    void form.setValues((values) => ({
      ...values,
      format,
      name: isReplaceable(values.name) ? suggestion : values.name,
    }))
  }

  async function submitImport(values: ImportValues): Promise<void> {
    pick.clearError()
    if (certificate) await save.run(values, certificate)
  }

  function renderNotice(): ReactNode {
    if (progress !== null) return <TaskProgress label={t`Opening the file…`} value={progress} onCancel={cancel} />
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
      isInert={save.isPending}
    >
      {file && (
        <FileRow
          fileName={file.name}
          isRefused={refusal !== undefined}
          isDisabled={progress !== null || save.isPending}
          onPress={pick.run}
        />
      )}
      {refusal && <MessageBox isAlert tone="danger" {...describeFileProblem(refusal)} />}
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
            hint={nameConflict.hint && t`This name exists, so the import adds a version in the same format.`}
            hintColor="warning"
            {...bindTextField(form, 'name')}
          />
          {!existingItem && (
            <ChipsField
              label={t`Store as`}
              options={FORMAT_OPTIONS}
              value={form.values.format}
              onChange={(format) => form.setFieldValue('format', format)}
            />
          )}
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
