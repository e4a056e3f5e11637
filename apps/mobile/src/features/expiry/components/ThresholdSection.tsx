import { DAY_MS, getExpirySeverity } from '@keystow/core'
import { MAX_THRESHOLD_COUNT } from '@keystow/core/expiry'
import { IconButton, ListRow, RowGroup, Section, Sheet } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import ClockIcon from 'lucide-react-native/icons/clock'
import PlusIcon from 'lucide-react-native/icons/plus'
import XIcon from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { useUpdateSettings } from '../../../components/hooks/useUpdateSettings'
import { useSettings } from '../../../stores/settings'
import { AddThresholdForm } from './AddThresholdForm'

function ThresholdRow({ days, thresholds }: { days: number; thresholds: readonly number[] }): ReactNode {
  const updateSettings = useUpdateSettings()
  const isCritical = getExpirySeverity(days * DAY_MS, 0, thresholds) === 'critical'
  const title = plural(days, { one: '# day before', other: '# days before' })
  return (
    <ListRow
      icon={ClockIcon}
      tone={isCritical ? 'danger' : 'warning'}
      title={title}
      subtitle={isCritical ? t`Red badge` : t`Amber badge`}
      action={
        <IconButton
          variant="plain"
          color="secondary"
          icon={XIcon}
          label={t`Remove ${title}`}
          isDisabled={thresholds.length === 1}
          onPress={() => updateSettings({ thresholds: thresholds.filter((other) => other !== days) })}
        />
      }
    />
  )
}

export function ThresholdSection(): ReactNode {
  const updateSettings = useUpdateSettings()
  const [isAdding, setIsAdding] = useState(false)
  const thresholds = [...useSettings().thresholds].sort((first, second) => second - first)

  function addThreshold(days: number): Promise<void> {
    setIsAdding(false)
    return updateSettings({ thresholds: [...new Set([...thresholds, days])] })
  }

  return (
    <Section
      title={t`Thresholds`}
      note={t`Keep 1 to ${MAX_THRESHOLD_COUNT} thresholds. They apply to all your accounts.`}
    >
      <RowGroup>
        {thresholds.map((days) => (
          <ThresholdRow key={days} days={days} thresholds={thresholds} />
        ))}
        <ListRow
          icon={PlusIcon}
          title={t`Add a threshold`}
          trailing={null}
          isDisabled={thresholds.length >= MAX_THRESHOLD_COUNT}
          onPress={() => setIsAdding(true)}
        />
      </RowGroup>
      <Sheet title={t`Add a threshold`} isOpen={isAdding} onClose={() => setIsAdding(false)}>
        <AddThresholdForm thresholds={thresholds} onAdd={addThreshold} />
      </Sheet>
    </Section>
  )
}
