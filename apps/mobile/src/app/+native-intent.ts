/** Android also delivers the sign-in redirect as a deep link. expo-auth-session handles it, so the router must not. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return /^[a-z-]+:\/\/auth\/?([?#]|$)/.test(path) ? null : path
}
