import { memoizeByOwner } from '@keystow/core'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { AccountScope } from '../../stores/accountScope'
import { getAuthenticationGuard } from '../../stores/authenticationGuard'

const OFFER_DURATION_MS = 20_000

/** The prompt that unlocks the app also authorises one copy of a favourite secret, so that it needs no second prompt. */
interface QuickCopyOffer {
  store: StoreApi<{ isOpen: boolean }>
  /** Call it only after that prompt has passed. The offer ends after 20 seconds, or when the user leaves the app. */
  open(): void
  close(): void
}

export const getQuickCopyOffer = memoizeByOwner((scope: AccountScope): QuickCopyOffer => {
  const store = createStore(() => ({ isOpen: false }))
  let timer: ReturnType<typeof setTimeout> | undefined

  function close(): void {
    clearTimeout(timer)
    store.setState({ isOpen: false })
  }

  getAuthenticationGuard(scope).store.subscribe(({ exitCount }, previousState) => {
    if (exitCount !== previousState.exitCount) close()
  })

  return {
    store,
    close,
    open() {
      timer = setTimeout(close, OFFER_DURATION_MS)
      store.setState({ isOpen: true })
    },
  }
})
