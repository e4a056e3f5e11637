import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

const TASK_NAME = 'refresh-expiry-reminders'
const MINIMUM_INTERVAL_MINUTES = 12 * 60

/** Must be called while the entry module loads, because the system can start the task without mounting any view. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed
    )
  )
}

export function setBackgroundTaskEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK_NAME)
}
