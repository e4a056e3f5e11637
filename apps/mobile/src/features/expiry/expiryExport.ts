import { getExpirySeverity, hasVaultResource, isPendingCertificate, type VaultItem } from '@keystow/core'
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

function* iterateItemRows({ state, items, now, thresholds }: ExportOptions): Iterable<Row> {
  const statusLabels = { expired: t`Expired`, critical: t`Expiring, urgent`, warning: t`Expiring`, valid: t`Valid` }
  const labels = { noExpiry: t`No expiry`, pending: t`Not issued yet`, yes: t`Yes`, no: t`No` }

  function getStatusCells(item: VaultItem): Row {
    if (isPendingCertificate(item)) return { status: labels.pending }
    const { expires, enabled } = item
    return {
      status: expires === null ? labels.noExpiry : statusLabels[getExpirySeverity(expires, now, thresholds) ?? 'valid'],
      expires: formatTime(expires),
      enabled: enabled ? labels.yes : labels.no,
    }
  }

  for (const item of items) {
    const { vaultName, kind, name, tags } = item
    yield {
      vault: vaultName,
      type: getKindLabel(kind),
      name,
      ...getStatusCells(item),
      tags: Object.entries(tags)
        .map(([tagName, value]) => `${tagName}=${value}`)
        .join(', '),
      readAt: formatTime(getVaultLists(state, vaultName)[kind].syncedAt),
    }
  }
}

/** Without these rows, the file would show a vault or tenant that could not be read as healthy. */
function getUnreadRows(state: InventoryState): Row[] {
  const formatStatus = (cause: string): string => t`Not read: ${cause}`
  const discoveryError = state.discovery.error
  const discoveryRows = discoveryError
    ? [{ type: t`Vault list`, status: formatStatus(summarizeError(discoveryError)) }]
    : []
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
  return [...discoveryRows, ...tenantRows, ...vaultRows]
}

/** A generator, so that each row is built in the batch of `formatCsv` that writes it. */
function* iterateCells(options: ExportOptions): Iterable<string[]> {
  const { state } = options
  const subscriptionNames = new Map(state.subscriptions.map(({ id, name }) => [id, name]))

  function toCells(row: Row): string[] {
    const vault = state.vaults.get(row.vault ?? '')
    const subscription = vault && hasVaultResource(vault) ? subscriptionNames.get(vault.subscriptionId) : undefined
    const fullRow = { ...row, subscription }
    return COLUMNS.map((column) => fullRow[column] ?? '')
  }

  const headerRow = getHeaderRow()
  yield COLUMNS.map((column) => headerRow[column])
  yield* getUnreadRows(state).map(toCells)
  for (const row of iterateItemRows(options)) yield toCells(row)
}

export async function createExpiryExport(options: ExportOptions): Promise<OutgoingFile> {
  return {
    name: `keystow-expiry-${dayjs(options.now).format('YYYY-MM-DD')}.csv`,
    mimeType: 'text/csv',
    content: await formatCsv(iterateCells(options)),
  }
}
