import {
  getRecordSetKey,
  hasSingleRecord,
  RECORD_TYPES,
  type RecordSet,
  type RecordSetDraft,
  type RecordType,
  removeRecordSet,
  saveRecordSet,
  toRecordSetDraft,
  toRecordSetInput,
} from '@keystow/core/dns'
import { Field, IconButton, MessageBox, RadioChips, TextField, useConfirm, useToast } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import TrashIcon from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'
import { ActionNotice } from '../../../components/errors/ErrorViews'
import { joinDetails } from '../../../components/format/labels'
import { bindTextField, type Form } from '../../../components/forms/formHelpers'
import { useForm } from '../../../components/forms/useForm'
import { useAction } from '../../../components/hooks/useAction'
import { FormScreen } from '../../../components/navigation/FormScreen'
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard'
import { useIsOffline, useScope } from '../../../stores/useScope'
import { RecordFields } from './RecordFields'
import { ConflictDetails, ConflictNotice, type RecordSetConflict, type WriteOperation } from './RecordSetConflict'
import { validateRecordSetContent, validateRecordSetName } from './recordSetForm'
import { publishRecordSet } from './useRecordSets'
import type { ZoneReference } from './useRouteZone'

const NEW_DRAFT: RecordSetDraft = { type: 'A', name: '', ttl: '3600', records: [{}] }
const TYPE_OPTIONS = RECORD_TYPES.filter((type) => type !== 'SOA').map((value) => ({ value, label: value }))

function NameAndTypeFields({ form }: { form: Form<RecordSetDraft> }): ReactNode {
  const { records } = form.values
  const selectType = (type: RecordType): void =>
    void form.setValues({ ...form.values, type, records: hasSingleRecord(type) ? records.slice(0, 1) : records })
  return (
    <>
      <Field label={t`Type`}>
        <RadioChips label={t`Type`} options={TYPE_OPTIONS} value={form.values.type} onChange={selectType} />
      </Field>
      <TextField
        label={t`Name`}
        hint={t`Use @ for the zone itself.`}
        keyboardType="email-address"
        {...bindTextField(form, 'name')}
      />
    </>
  )
}

/** Creates a record set when `recordSet` is null. */
export function RecordSetEditor({ zone, recordSet }: { zone: ZoneReference; recordSet: RecordSet | null }): ReactNode {
  const scope = useScope()
  const isOffline = useIsOffline()
  const confirm = useConfirm()
  const showToast = useToast()
  // The version in Azure that the user has seen last. Its etag guards the next write.
  const [base, setBase] = useState(recordSet)
  const [conflict, setConflict] = useState<RecordSetConflict | null>(null)
  const [lastOperation, setLastOperation] = useState<WriteOperation>('save')
  const form = useForm({
    initialValues: recordSet ? toRecordSetDraft(recordSet) : NEW_DRAFT,
    validate: (draft) => ({
      ...validateRecordSetContent(draft),
      name: recordSet ? undefined : validateRecordSetName(draft, zone.name),
    }),
    onSubmit: () => write.run('save'),
  })
  const leaveScreen = useDiscardGuard(form.dirty)
  const key = { type: form.values.type, name: form.values.name.trim() }
  const { type, name } = key
  // A new record set can be renamed after a conflict.
  const isBaseAddressed = base === null || getRecordSetKey(base) === getRecordSetKey(key)
  const expected = isBaseAddressed ? base : null
  const shownConflict = isBaseAddressed ? conflict : null

  const write = useAction(async (operation: WriteOperation): Promise<void> => {
    setConflict(null)
    setLastOperation(operation)
    const { isConflict, current } =
      operation === 'delete' && expected
        ? await removeRecordSet(scope.api, zone, expected)
        : await saveRecordSet(scope.api, zone, toRecordSetInput(form.values, expected), expected)
    publishRecordSet(scope, zone, key, current)
    if (isConflict) {
      setBase(current)
      setConflict({ operation, expected, current })
      // The form's values are stale, and a save would undo the other change with them.
      if (operation === 'delete' && current) form.resetForm({ values: toRecordSetDraft(current) })
      return
    }
    showToast({ message: current ? t`Saved ${name}` : t`Deleted ${name}` })
    leaveScreen()
  })

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Delete the ${type} record set ${name}?`,
      message: t`Linked networks will stop getting its records. This can't be undone.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    })
    if (isConfirmed) await write.run('delete')
  }

  function adoptVersion(current: RecordSet): void {
    form.resetForm({ values: toRecordSetDraft(current) })
    setConflict(null)
  }

  const canDelete = recordSet !== null && base !== null && type !== 'SOA'
  // The form's default notice retries by submitting the form.
  const deletionNotice = lastOperation === 'delete' ? <ActionNotice action={write} /> : undefined
  return (
    <FormScreen
      title={recordSet?.name ?? t`New record set`}
      subtitle={joinDetails(recordSet?.type, zone.name)}
      actions={
        canDelete && (
          <IconButton
            icon={TrashIcon}
            label={t`Delete record set`}
            isDisabled={isOffline || write.isPending}
            onPress={confirmDeletion}
          />
        )
      }
      submitLabel={shownConflict?.operation === 'save' && shownConflict.current ? t`Replace it` : t`Save`}
      save={write}
      notice={shownConflict ? <ConflictNotice conflict={shownConflict} onUseCurrent={adoptVersion} /> : deletionNotice}
      onSubmit={form.submitForm}
    >
      {shownConflict && <ConflictDetails conflict={shownConflict} />}
      {recordSet?.isAutoRegistered && (
        <MessageBox
          tone="neutral"
          title={t`Azure registered this record for a virtual machine`}
          message={t`It follows the machine's address by itself.`}
        />
      )}
      {!recordSet && <NameAndTypeFields form={form} />}
      <TextField
        label={t`TTL (seconds)`}
        hint={t`How long clients may keep an answer.`}
        keyboardType="number-pad"
        {...bindTextField(form, 'ttl')}
      />
      <RecordFields form={form} />
    </FormScreen>
  )
}
