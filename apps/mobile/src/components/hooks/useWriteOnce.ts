import { createWriteOnce, type WriteOnce } from '@keystow/core'
import { useState } from 'react'

/** Returns one `WriteOnce` for the life of the screen, so that a retry knows about the attempt before it. */
export function useWriteOnce(): WriteOnce {
  const [writeOnce] = useState(createWriteOnce)
  return writeOnce
}
