import { isSameName, type KnownVault, VaultError } from '@keystow/core'
import { type Contact, changeContacts, isEmailAddress } from '@keystow/core/certificates'
import { TextField, useConfirm, useToast } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { RequestFallback } from '../../../components/errors/ErrorViews'
import { bindTextField } from '../../../components/forms/formHelpers'
import { useForm } from '../../../components/forms/useForm'
import { useAction } from '../../../components/hooks/useAction'
import { useRequest } from '../../../components/hooks/useRequest'
import { Screen } from '../../../components/navigation/Screen'
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard'
import { useScope } from '../../../stores/useScope'
import { EditorScreen } from '../components/EditorScreen'

const NEW_CONTACT: Contact = { email: '', name: '', phone: '' }

interface ContactFormProps {
  vault: KnownVault
  /** Undefined for a new contact. */
  contact: Contact | undefined
  otherContacts: readonly Contact[]
}

function validateEmail(email: string, otherContacts: readonly Contact[]): string | undefined {
  if (!isEmailAddress(email)) return t`Enter an e-mail address.`
  return otherContacts.some((other) => isSameName(other.email, email))
    ? t`This address is already a contact.`
    : undefined
}

function ContactForm({ vault, contact, otherContacts }: ContactFormProps): ReactNode {
  const { api } = useScope()
  const confirm = useConfirm()
  const showToast = useToast()
  const form = useForm({
    initialValues: contact ?? NEW_CONTACT,
    validate: ({ email }) => ({ email: validateEmail(email.trim(), otherContacts) }),
    onSubmit: ({ email, name, phone }) => save.run({ email: email.trim(), name: name.trim(), phone: phone.trim() }),
  })
  const leaveScreen = useDiscardGuard(form.dirty)

  const save = useAction(async (added: Contact): Promise<void> => {
    await changeContacts(api, vault, { removedEmail: contact?.email, added })
    showToast({ message: t`Saved the contact` })
    leaveScreen()
  })

  const deletion = useAction(async () => {
    const { email } = form.initialValues
    const isConfirmed = await confirm({
      title: t`Delete ${email}?`,
      message: t`This address stops getting notices about the vault's certificates.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    })
    if (!isConfirmed) return
    await changeContacts(api, vault, { removedEmail: email })
    showToast({ message: t`Deleted the contact` })
    leaveScreen()
  })

  return (
    <EditorScreen
      title={contact ? t`Edit contact` : t`New contact`}
      subtitle={vault.name}
      save={save}
      deletion={contact && deletion}
      onSubmit={form.submitForm}
    >
      <TextField
        label={t`E-mail`}
        placeholder="pki@example.com"
        keyboardType="email-address"
        {...bindTextField(form, 'email')}
      />
      <TextField label={t`Name`} hint={t`Optional`} autoCapitalize="words" {...bindTextField(form, 'name')} />
      <TextField label={t`Phone`} hint={t`Optional`} keyboardType="phone-pad" {...bindTextField(form, 'phone')} />
    </EditorScreen>
  )
}

/** Without the `id` parameter, the contact's e-mail address, it creates a contact. */
export function EditContactScreen({ vault }: { vault: KnownVault }): ReactNode {
  const { api } = useScope()
  const { id = '' } = useLocalSearchParams<{ id?: string }>()
  const request = useRequest(id, async (signal) => {
    const contacts = await api.certificates.listContacts(vault, { signal })
    const contact = id ? contacts.find(({ email }) => isSameName(email, id)) : undefined
    if (id && !contact) throw new VaultError('notFound')
    return { contact, otherContacts: contacts.filter((other) => other !== contact) }
  })

  if (request.data) return <ContactForm vault={vault} {...request.data} />
  return (
    <Screen title={id ? t`Edit contact` : t`New contact`} subtitle={vault.name}>
      <RequestFallback request={request} rowCount={3} />
    </Screen>
  )
}
