import { z } from 'zod'
import type { AzureClient, RequestOptions } from '../http/azureClient'
import { buildVaultRequest } from '../http/requests'
import { catchNotFound } from '../http/VaultError'
import type { VaultAddress } from '../model/vault'
import { optionalTextSchema } from './issuersApi'

const CONTACTS_PATH = '/certificates/contacts'

/** Unset text is empty. */
export interface Contact {
  email: string
  name: string
  phone: string
}

export interface ContactsApi {
  listContacts(vault: VaultAddress, options?: RequestOptions): Promise<Contact[]>
  /** Replaces all of the vault's contacts. */
  setContacts(vault: VaultAddress, contacts: readonly Contact[]): Promise<Contact[]>
}

const contactSchema = z.object({ email: optionalTextSchema, name: optionalTextSchema, phone: optionalTextSchema })
const contactsSchema = z
  .object({ contacts: z.array(contactSchema).nullish() })
  .transform(({ contacts }) => contacts ?? [])

export function createContactsApi(client: AzureClient): ContactsApi {
  return {
    async listContacts(vault, options) {
      const request = buildVaultRequest(vault, 'GET', CONTACTS_PATH, options)
      return (await catchNotFound(client.fetchJson(request, contactsSchema))) ?? []
    },

    async setContacts(vault, contacts) {
      // Azure represents an empty list as a missing resource.
      if (contacts.length === 0) {
        await catchNotFound(client.send(buildVaultRequest(vault, 'DELETE', CONTACTS_PATH)))
        return []
      }
      const body = {
        contacts: contacts.map(({ email, name, phone }) => ({
          email,
          name: name || undefined,
          phone: phone || undefined,
        })),
      }
      return client.fetchJson(buildVaultRequest(vault, 'PUT', CONTACTS_PATH, { body }), contactsSchema)
    },
  }
}
