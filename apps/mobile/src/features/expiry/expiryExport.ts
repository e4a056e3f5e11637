import { getExpirySeverity, hasVaultResource, type VaultItem } from '@keystow/core'
import { formatCsv } from '@keystow/core/expiry'
import { getVaultError, getVaultLists, type InventoryState, isVaultRead } from '@keystow/core/inventory'
import { t } from '@lingui/core/macro'
import dayjs from 'dayjs'
import { summarizeError } from '../../components/errors/describeError'
import { getKindLabel } from '../../components/format/labels'
import type { OutgoingFile } from '../../services/Files'

const COLUMNS = ['vault', 'subscription', 'type', 'name', 'status', 'expires', 'enabled', 'tags', 'readAt'] as const

type Row = Partial<Record<(typeof COLUMNS)[number], string>>

interface ExportOptions {
  state: InventoryState
  items: readonly VaultItem[]
  now: number
  thresholds: readonly number[]
}

/** UTC, in a form that spreadsheets read as a date. */
function formatTime(time: number | null): string {
  return time === null ? '' : new Date(time).toISOString().slice(0, 19).replace('T', ' ')
}

function getHeaderRow(): Required<Row> {
  return {
    vault: t`Vault`,
    subscription: t`Subscription`,
    type: t`Type`,
    name: t`Name`,
    status: t`Status`,
    expires: t`Expires (UTC)`,
    enabled: t`Enabled`,
    tags: t`Tags`,
    readAt: t`Last read (UTC)`,
  }
}

function getItemRows({ state, items, now, thresholds }: ExportOptions): Row[] {
  const statusLabels = { expired: t`Expired`, critical: t`Expiring, urgent`, warning: t`Expiring`, valid: t`Valid` }
  const labels = { noExpiry: t`No expiry`, yes: t`Yes`, no: t`No` }
  return items.map(({ vaultName, kind, name, expires, enabled, tags }) => ({
    vault: vaultName,
    type: getKindLabel(kind),
    name,
    status: expires === null ? labels.noExpiry : statusLabels[getExpirySeverity(expires, now, thresholds) ?? 'valid'],
    expires: formatTime(expires),
    enabled: enabled ? labels.yes : labels.no,
    tags: Object.entries(tags)
      .map(([tagName, value]) => `${tagName}=${value}`)
      .join(', '),
    readAt: formatTime(getVaultLists(state, vaultName)[kind].syncedAt),
  }))
}

/** Without these rows, the file would show a vault or tenant that could not be read as healthy. */
function getUnreadRows(state: InventoryState): Row[] {
  const formatStatus = (cause: string): string => t`Not read: ${cause}`
  const tenantRows = state.tenantFailures.map(({ tenant, error }) => ({
    type: t`Tenant`,
    name: tenant.name,
    status: formatStatus(summarizeError(error)),
  }))
  const vaultRows = [...state.vaults.keys()].sort().flatMap((vault) => {
    const lists = getVaultLists(state, vault)
    if (isVaultRead(lists)) return []
    const error = getVaultError(lists)
    return { vault, type: t`Vault`, status: formatStatus(error ? summarizeError(error) : t`Still reading`) }
  })
  return [...tenantRows, ...vaultRows]
}

export function createExpiryExport(options: ExportOptions): OutgoingFile {
  const { state, now } = options
  const subscriptionNames = new Map(state.subscriptions.map(({ id, name }) => [id, name]))
  const addSubscription = (row: Row): Row => {
    const vault = state.vaults.get(row.vault ?? '')
    return vault && hasVaultResource(vault)
      ? { ...row, subscription: subscriptionNames.get(vault.subscriptionId) }
      : row
  }
  const rows = [getHeaderRow(), ...[...getUnreadRows(state), ...getItemRows(options)].map(addSubscription)]
  return {
    name: `keystow-expiry-${dayjs(now).format('YYYY-MM-DD')}.csv`,
    mimeType: 'text/csv',
    content: formatCsv(rows.map((row) => COLUMNS.map((column) => row[column] ?? ''))),
  }
}
