import { type JwkResult, MAX_JWK_BYTES, type ParsedJwk, parseJwk, parseJwkFile } from '@keystow/core/keys'
import {
  Field,
  IconButton,
  ListRow,
  RowGroup,
  SwitchRow,
  TextButton,
  useAnnouncement,
  ValueField,
  YStack,
} from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import FileUpIcon from 'lucide-react-native/icons/file-up'
import XIcon from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { getFieldError } from '../../../components/forms/formHelpers'
import { ITEM_APPEARANCE } from '../../../components/items/itemAppearance'
import { FileTooLargeError } from '../../../services/Files'
import { useServices } from '../../../services/Services'
import { useCaptureProtection } from '../../security'
import { describeKeyType } from '../keyLabels'
import { describeJwkRejection } from '../newKeyForm'
import type { SourceFieldsProps } from './GenerationFields'
import { OperationsField } from './OperationsField'

function JwkField({ form }: Pick<SourceFieldsProps, 'form'>): ReactNode {
  const { t } = useLingui()
  const { base64, files } = useServices()
  const [problem, setProblem] = useState<string>()

  /** A valid key replaces its text, so that the private key leaves the screen at once. */
  function applyResult(result: JwkResult | null, jwkText: string): void {
    const isRejected = result !== null && 'errorCode' in result
    setProblem(isRejected ? describeJwkRejection(result) : undefined)
    const changes = result && !isRejected ? { jwkText: '', importedKey: result } : { jwkText }
    void form.setValues((values) => ({ ...values, ...changes }))
  }

  function chooseFile(): Promise<unknown> {
    return files.pickFile(MAX_JWK_BYTES).then(
      (file) => file && applyResult(parseJwkFile(base64, file.bytes), ''),
      (error: unknown) =>
        error instanceof FileTooLargeError
          ? applyResult({ errorCode: 'too_large' }, '')
          : setProblem(t`Couldn't read the file. Choose it again.`)
    )
  }

  return (
    <YStack>
      <ValueField
        label={t`Private key`}
        placeholder={t`Paste a JSON Web Key`}
        hint={t`An RSA or EC key. It goes only to this vault and isn't saved on this device.`}
        error={problem ?? getFieldError(form, 'importedKey')}
        value={form.values.jwkText}
        onChangeText={(text) => applyResult(text.trim() ? parseJwk(base64, text) : null, text)}
      />
      <TextButton icon={FileUpIcon} label={t`Choose a file`} onPress={chooseFile} />
    </YStack>
  )
}

function ImportSummary({
  form,
  isHsmAvailable,
  importedKey,
}: SourceFieldsProps & { importedKey: ParsedJwk }): ReactNode {
  const { t } = useLingui()
  const { isImportedToHsm } = form.values
  const keyType = isImportedToHsm ? `${importedKey.keyType}-HSM` : importedKey.keyType
  const title = describeKeyType({ ...importedKey, keyType })
  useAnnouncement(title)

  return (
    <>
      <Field
        label={t`Private key`}
        hint={isHsmAvailable ? undefined : t`HSM keys need a Premium vault. This one is Standard.`}
      >
        <RowGroup>
          <ListRow
            {...ITEM_APPEARANCE.key}
            title={title}
            subtitle={t`Ready to import. Azure never gives it back, so keep your own copy.`}
            action={
              <IconButton
                variant="plain"
                icon={XIcon}
                label={t`Remove the private key`}
                onPress={() => form.setFieldValue('importedKey', null)}
              />
            }
          />
          <SwitchRow
            label={t`Protect with hardware`}
            description={t`Store it in a hardware security module.`}
            isDisabled={!isHsmAvailable}
            value={isImportedToHsm}
            onChange={(value) => form.setFieldValue('isImportedToHsm', value)}
          />
        </RowGroup>
      </Field>
      <OperationsField
        keyType={keyType}
        value={importedKey.operations}
        error={getFieldError(form, 'importedKey')}
        onChange={(operations) => form.setFieldValue('importedKey', { ...importedKey, operations })}
      />
    </>
  )
}

export function ImportFields(props: SourceFieldsProps): ReactNode {
  const { importedKey } = props.form.values
  useCaptureProtection(true)
  return importedKey ? <ImportSummary {...props} importedKey={importedKey} /> : <JwkField form={props.form} />
}
