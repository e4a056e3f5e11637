import { Button, type IconComponent, ProgressBar, StateView } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { Screen, type ScreenProps } from '../../../components/navigation/Screen'
import type { Batch } from '../useBatch'

interface BatchProgressScreenProps extends Pick<ScreenProps, 'title' | 'subtitle'> {
  icon: IconComponent
  activity: string
  batch: Batch
}

export function BatchProgressScreen({ icon, activity, batch, ...screenProps }: BatchProgressScreenProps): ReactNode {
  const { t } = useLingui()
  const { doneCount, totalCount } = batch.progress
  return (
    <Screen
      {...screenProps}
      footer={<Button variant="secondary" label={t`Cancel`} isLoading={batch.isCancelled} onPress={batch.cancel} />}
    >
      <StateView
        icon={icon}
        title={batch.isCancelled ? t`Stopping…` : activity}
        message={totalCount > 0 ? t`${doneCount} of ${totalCount} done. Keep Keystow open.` : t`Listing the items…`}
      >
        <ProgressBar label={activity} height={10} value={totalCount > 0 ? doneCount / totalCount : 0} />
      </StateView>
    </Screen>
  )
}
