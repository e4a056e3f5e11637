import type { KnownVault } from '@keystow/core'
import { useLingui } from '@lingui/react/macro'
import ContactIcon from 'lucide-react-native/icons/contact'
import type { ReactNode } from 'react'
import { useReloadingRequest } from '../../../components/hooks/useReloadingRequest'
import { useScope } from '../../../stores/useScope'
import { EditableListScreen } from '../components/EditableListScreen'

export function ContactListScreen({ vault }: { vault: KnownVault }): ReactNode {
  const { t } = useLingui()
  const { api } = useScope()
  const request = useReloadingRequest(vault.name, async (signal) => {
    const contacts = await api.certificates.listContacts(vault, { signal })
    return contacts.map(({ email, name, phone }) => ({
      id: email,
      title: name || email,
      subtitle: [name && email, phone].filter(Boolean).join('\n'),
    }))
  })

  return (
    <EditableListScreen
      vault={vault}
      title={t`Certificate contacts`}
      icon={ContactIcon}
      request={request}
      editorSubpath="/contacts/edit"
      addLabel={t`Add contact`}
      emptyTexts={{
        title: t`No contacts`,
        message: t`Nobody gets Azure's e-mail notices about this vault's certificates.`,
      }}
    />
  )
}
