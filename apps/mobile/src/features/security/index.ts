// What other features may import.
export { useAuthenticate } from './useAuthenticate'
export { useCaptureProtection } from './useCaptureProtection'
export { useCopySensitive } from './useCopySensitive'
export { useRevealedValue } from './useRevealedValue'
