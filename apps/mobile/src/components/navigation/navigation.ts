import { ITEM_COLLECTIONS, type ItemReference } from '@keystow/core'
import { router } from 'expo-router'
import { createContext, use } from 'react'

/** `subpath` starts with `/` or `?`. */
export function getVaultHref(vaultName: string, subpath = ''): string {
  return `/vaults/${encodeURIComponent(vaultName)}${subpath}`
}

export function getItemHref({ vaultName, kind, name }: ItemReference, subpath = ''): string {
  return getVaultHref(vaultName, `/${ITEM_COLLECTIONS[kind]}/${encodeURIComponent(name)}${subpath}`)
}

/** For a screen that all kinds share, such as `attributes` or `backup`. */
export function getItemActionHref({ vaultName, kind, name }: ItemReference, action: string): string {
  return getVaultHref(vaultName, `/${action}?${new URLSearchParams({ kind, name })}`)
}

/** A screen opened by a deep link may have nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

type DiscardPrompt = (navigate: () => void) => unknown

/** One entry for each open screen that has unsaved changes. */
const discardPrompts = new Set<DiscardPrompt>()

/** Returns a function that unregisters `prompt`. */
export function registerDiscardPrompt(prompt: DiscardPrompt): () => void {
  discardPrompts.add(prompt)
  return () => discardPrompts.delete(prompt)
}

/** Closes every screen above the tabs and opens `href`. These are two navigations, so a draft's prompt precedes both. */
export function replaceOpenScreens(href: string): void {
  function navigate(): void {
    if (router.canDismiss()) router.dismissAll()
    router.navigate(href)
  }
  const prompt = [...discardPrompts].at(-1)
  if (prompt) prompt(navigate)
  else navigate()
}

export const IsListPaneContext = createContext(false)

/** True for the screens in a tablet's detail pane while a list pane is beside it. */
export const HasListPaneContext = createContext(false)

/** Returns a function that opens a screen. From a tablet's list pane, the screen replaces what the detail pane shows. */
export function useOpenScreen(): (href: string) => void {
  // Unlike `push`, `navigate` does not open the same screen twice on a double tap.
  return use(IsListPaneContext) ? replaceOpenScreens : (href) => router.navigate(href)
}
