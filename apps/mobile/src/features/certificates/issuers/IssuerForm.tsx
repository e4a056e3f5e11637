import { isSameName, type KnownVault } from '@keystow/core'
import {
  ISSUER_PROVIDERS,
  type Issuer,
  type IssuerInput,
  isEmailAddress,
  MANUAL_ISSUER,
  prepareIssuerCreation,
  SELF_ISSUER,
} from '@keystow/core/certificates'
import { PasswordField, RowGroup, SwitchRow, TextField, useConfirm, useToast } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { bindTextField, type FormErrors, getFieldError, validateItemName } from '../../../components/forms/formHelpers'
import { useForm } from '../../../components/forms/useForm'
import { useAction } from '../../../components/hooks/useAction'
import { useWriteOnce } from '../../../components/hooks/useWriteOnce'
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard'
import { useScope } from '../../../stores/useScope'
import { useAuthenticate, useCaptureProtection } from '../../security'
import { ChipsField } from '../components/ChipsField'
import { EditorScreen } from '../components/EditorScreen'
import { AdministratorFields } from './AdministratorFields'

const NEW_ISSUER: Issuer = {
  name: '',
  provider: 'DigiCert',
  accountId: '',
  organizationId: '',
  administrators: [],
  enabled: true,
}

function validateIssuer(values: IssuerInput, savedIssuer: Issuer | undefined): FormErrors<IssuerInput> {
  const { name, provider, accountId, password, organizationId, administrators } = values
  const isSameAccount = savedIssuer?.accountId === accountId && savedIssuer.provider === provider
  const isReservedName = !savedIssuer && [SELF_ISSUER, MANUAL_ISSUER].some((other) => isSameName(other, name))
  return {
    name: isReservedName ? t`Azure reserves this name. Choose another.` : validateItemName(name),
    accountId: accountId.trim() || isSameAccount ? undefined : t`Enter your account ID at ${provider}.`,
    password: password || isSameAccount ? undefined : t`Enter the password for this account.`,
    organizationId:
      provider === 'DigiCert' && !organizationId.trim() ? t`DigiCert needs the organisation ID.` : undefined,
    administrators: administrators.every(({ email }) => isEmailAddress(email.trim()))
      ? undefined
      : t`Give each administrator an e-mail address.`,
  }
}

/** A pasted identifier often ends in a space. The password is sent as typed. */
function trimIssuer(values: IssuerInput): IssuerInput {
  return {
    ...values,
    accountId: values.accountId.trim(),
    organizationId: values.organizationId.trim(),
    administrators: values.administrators.map((administrator) => ({
      ...administrator,
      email: administrator.email.trim(),
    })),
  }
}

/** Edits `issuer`, or creates one when it is undefined. */
export function IssuerForm({ vault, issuer }: { vault: KnownVault; issuer?: Issuer }): ReactNode {
  const { api } = useScope()
  const authenticate = useAuthenticate()
  const confirm = useConfirm()
  const showToast = useToast()
  const writeOnce = useWriteOnce()
  const form = useForm<IssuerInput>({
    initialValues: { ...(issuer ?? NEW_ISSUER), password: '' },
    validate: (values) => validateIssuer(values, issuer),
    onSubmit: (values) => save.run(trimIssuer(values)),
  })
  const leaveScreen = useDiscardGuard(form.dirty)
  const { name, provider, password, administrators, enabled } = form.values
  useCaptureProtection(password !== '')

  const save = useAction(async (values: IssuerInput): Promise<void> => {
    if (issuer && values.password && !(await authenticate(t`Change the password of ${name}`))) return
    await (issuer
      ? api.certificates.updateIssuer(vault, values)
      : writeOnce(values, prepareIssuerCreation(api, vault, values)))
    showToast({ message: t`Saved ${name}` })
    leaveScreen()
  })

  const deletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: t`Delete ${name}?`,
      message: t`Certificates that use this issuer can no longer be renewed. You can't undo this.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    })
    if (!isConfirmed || !(await authenticate(t`Delete ${name}`))) return
    await api.certificates.deleteIssuer(vault, name)
    showToast({ message: t`Deleted ${name}` })
    leaveScreen()
  })

  const providerOptions = [...new Set([...ISSUER_PROVIDERS, form.initialValues.provider])].map((value) => ({
    value,
    label: value,
  }))
  return (
    <EditorScreen
      title={issuer ? name : t`New issuer`}
      subtitle={vault.name}
      save={save}
      deletion={issuer && deletion}
      onSubmit={form.submitForm}
    >
      {!issuer && <TextField label={t`Name`} placeholder="digicert-prod" {...bindTextField(form, 'name')} />}
      <ChipsField
        label={t`Provider`}
        options={providerOptions}
        value={provider}
        onChange={(value) => form.setFieldValue('provider', value)}
      />
      <TextField label={t`Account ID`} {...bindTextField(form, 'accountId')} />
      <PasswordField
        label={t`Password or API key`}
        hint={
          issuer
            ? t`Azure never shows it. Leave this empty to keep it.`
            : t`Only Azure keeps it, and never shows it again.`
        }
        {...bindTextField(form, 'password')}
      />
      <TextField
        label={t`Organisation ID`}
        hint={provider === 'DigiCert' ? undefined : t`Optional`}
        {...bindTextField(form, 'organizationId')}
      />
      <AdministratorFields
        value={administrators}
        error={getFieldError(form, 'administrators')}
        onChange={(value) => form.setFieldValue('administrators', value)}
      />
      <RowGroup>
        <SwitchRow label={t`Enabled`} value={enabled} onChange={(value) => form.setFieldValue('enabled', value)} />
      </RowGroup>
    </EditorScreen>
  )
}
