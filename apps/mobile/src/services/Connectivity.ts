export interface Connectivity {
  /** True when the device has no network connection. A private network without internet access counts as online. */
  isOffline(): boolean
  /** Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void
}
