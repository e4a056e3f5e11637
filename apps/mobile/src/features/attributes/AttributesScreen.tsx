import { type DateName, findRetainedDates, getAttributeChanges, saveAttributeChanges } from '@keystow/core/versions'
import { MessageBox, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import {
  AttributeFields,
  type AttributeValues,
  fromAttributeValues,
  toAttributeValues,
  validateAttributes,
} from '../../components/forms/AttributeFields'
import { useForm } from '../../components/forms/useForm'
import { useAction } from '../../components/hooks/useAction'
import { FormScreen } from '../../components/navigation/FormScreen'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { getItemHref } from '../../components/navigation/navigation'
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard'
import { recordCurrentVersion } from '../../stores/currentVersions'
import { useScope } from '../../stores/useScope'

/** Changes the current version's dates, tags and enabled flag. It reads no value and adds no version. */
export function AttributesScreen({ vault, item }: ItemScreenProps): ReactNode {
  const { t } = useLingui()
  const scope = useScope()
  const showToast = useToast()
  const [savedItem, setSavedItem] = useState(item)
  const [retainedDates, setRetainedDates] = useState<DateName[]>([])
  const { name } = item
  const form = useForm({
    initialValues: toAttributeValues(savedItem),
    validate: validateAttributes,
    onSubmit: (values) => save.run(values),
  })
  const leaveScreen = useDiscardGuard(form.dirty)

  const save = useAction(async (values: AttributeValues): Promise<void> => {
    setRetainedDates([])
    const changes = getAttributeChanges(savedItem, fromAttributeValues(values))
    if (Object.keys(changes).length === 0) return leaveScreen()

    const result = await saveAttributeChanges(scope.api, vault, savedItem, changes)
    recordCurrentVersion(scope, result)
    const dateNames = findRetainedDates(changes, result)
    if (dateNames.length > 0) {
      setSavedItem(result)
      setRetainedDates(dateNames)
      form.resetForm({ values: toAttributeValues(result) })
      return
    }
    showToast({ message: t`Saved ${name}` })
    leaveScreen()
  })

  const newVersionAction = {
    label: t`Add a version without it`,
    onPress: () => leaveScreen(() => router.replace(getItemHref(item, `/edit?without=${retainedDates.join(',')}`))),
  }
  const retainedDateNotice = (
    <MessageBox
      isAlert
      tone="warning"
      title={t`Azure kept the date`}
      message={t`Any other changes are saved. Only a new version can be without this date.`}
      action={item.kind === 'secret' ? newVersionAction : undefined}
    />
  )

  return (
    <FormScreen
      title={t`Change attributes`}
      subtitle={t`For the current version of ${name}`}
      submitLabel={t`Save`}
      save={save}
      notice={retainedDates.length > 0 ? retainedDateNotice : undefined}
      onSubmit={form.submitForm}
    >
      <AttributeFields form={form} hasDates={item.kind !== 'certificate'} />
      {item.kind === 'certificate' && (
        <MessageBox
          tone="neutral"
          title={t`A certificate's dates can't be changed`}
          message={t`They are part of what its issuer signed. Renew it to get new ones.`}
        />
      )}
    </FormScreen>
  )
}
