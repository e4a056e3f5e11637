import type { VaultItem } from '../model/item'
import { addDuration, getDurationInDays } from './duration'

/** Each field is an ISO 8601 duration. At most one of the two rotation triggers is set. */
export interface RotationPolicy {
  rotateAfterCreate: string | null
  rotateBeforeExpiry: string | null
  /** The lifetime of each new version. */
  expiryTime: string | null
  notifyBefore: string | null
}

const MIN_LIFETIME_DAYS = 28
/** Azure requires it between a rotation and both the creation and the expiry of a version. */
const MIN_ROTATION_MARGIN_DAYS = 7
const MAX_DURATION_DAYS = 100 * 365

export type DurationProblem =
  { type: 'invalid' | 'expiryRequired' } | { type: 'tooShort' | 'tooLong' | 'exceedsLifetime'; limitDays: number }

export type PolicyProblems = Record<'expiry' | 'rotation' | 'notice', DurationProblem | null>

function findDurationProblem(
  duration: string | null,
  minDays: number,
  maxDaysInLifetime = Number.POSITIVE_INFINITY
): DurationProblem | null {
  if (duration === null) return null
  const days = getDurationInDays(duration)
  if (Number.isNaN(days)) return { type: 'invalid' }
  if (days < minDays) return { type: 'tooShort', limitDays: minDays }
  if (days > maxDaysInLifetime) return { type: 'exceedsLifetime', limitDays: Math.floor(maxDaysInLifetime) }
  return days > MAX_DURATION_DAYS ? { type: 'tooLong', limitDays: MAX_DURATION_DAYS } : null
}

export function findPolicyProblems(policy: RotationPolicy): PolicyProblems {
  const { rotateAfterCreate, rotateBeforeExpiry, expiryTime, notifyBefore } = policy
  const expiry = findDurationProblem(expiryTime, MIN_LIFETIME_DAYS)
  const lifetimeDays = expiryTime && !expiry ? getDurationInDays(expiryTime) : Number.POSITIVE_INFINITY
  const rotation = findDurationProblem(
    rotateAfterCreate ?? rotateBeforeExpiry,
    MIN_ROTATION_MARGIN_DAYS,
    lifetimeDays - MIN_ROTATION_MARGIN_DAYS
  )
  return {
    expiry,
    rotation: rotateBeforeExpiry && !expiryTime ? { type: 'expiryRequired' } : rotation,
    notice: findDurationProblem(notifyBefore, 1, lifetimeDays - 1),
  }
}

export interface RotationEvent {
  type: 'creation' | 'rotation' | 'notice' | 'expiry'
  time: number
}

/** Returns the events of `version` in time order. `policy.expiryTime` plays no part: it affects only later versions. */
export function getRotationTimeline(
  { rotateAfterCreate, rotateBeforeExpiry, notifyBefore }: RotationPolicy,
  { createdAt, expires }: Pick<VaultItem, 'createdAt' | 'expires'>
): RotationEvent[] {
  const events: RotationEvent[] = [{ type: 'creation', time: createdAt }]
  if (rotateAfterCreate) events.push({ type: 'rotation', time: addDuration(createdAt, rotateAfterCreate) })
  if (expires !== null) {
    if (rotateBeforeExpiry) events.push({ type: 'rotation', time: addDuration(expires, rotateBeforeExpiry, -1) })
    if (notifyBefore) events.push({ type: 'notice', time: addDuration(expires, notifyBefore, -1) })
    events.push({ type: 'expiry', time: expires })
  }
  return events.sort((first, second) => first.time - second.time)
}
