import { getVaultUri, memoizeByOwner } from '@keystow/core'
import { FakeHttpError } from '../http/responses'
import { defineVaultRoute, type VaultRoute, type VaultRouteContext } from '../http/routing'
import type { FakeVault } from '../state/cloudState'

const CONTACTS_PATH = '/certificates/contacts'
const PERMISSION = { kind: 'certificate', action: 'managecontacts' } as const

interface FakeContactList {
  contacts: { email?: string; name?: string; phone?: string }[]
}

export const getContactList = memoizeByOwner((_vault: FakeVault): FakeContactList => ({ contacts: [] }))

function toContactsBody({ state, vault }: VaultRouteContext): object {
  const { contacts } = getContactList(vault)
  if (contacts.length === 0) throw new FakeHttpError(404, 'ContactsNotFound', 'Contacts not found')
  return { id: getVaultUri(state.cloud, vault.name) + CONTACTS_PATH, contacts }
}

export const contactRoutes: VaultRoute[] = [
  defineVaultRoute('GET', CONTACTS_PATH, PERMISSION, (context) => ({ body: toContactsBody(context) })),

  defineVaultRoute<Partial<FakeContactList>>('PUT', CONTACTS_PATH, PERMISSION, (context) => {
    const { contacts = [] } = context.body
    if (contacts.length === 0 || contacts.some(({ email }) => !email?.includes('@'))) {
      throw new FakeHttpError(400, 'BadParameter', 'Property contacts has an invalid value.')
    }
    getContactList(context.vault).contacts = contacts
    return { body: toContactsBody(context) }
  }),

  defineVaultRoute('DELETE', CONTACTS_PATH, PERMISSION, (context) => {
    const body = toContactsBody(context)
    getContactList(context.vault).contacts = []
    return { body }
  }),
]
