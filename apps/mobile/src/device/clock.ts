import { type Clock, systemClock } from '@keystow/core'
import { androidSecurityModule } from './androidSecurityModule'

export const deviceClock: Clock = {
  getTime: systemClock.getTime,
  // On Android, `performance.now` stops during deep sleep.
  getMonotonicTime: () => androidSecurityModule?.getElapsedRealtime() ?? systemClock.getMonotonicTime(),
}
