export interface KeyContent {
  kty: string
}
