import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While `onBack` is defined, Android's back button calls it and does not leave the route. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isEnabled = useIsFocused() && onBack !== undefined
  // The latest subscription wins, so subscribing on each render would take the press from an open sheet.
  const handleBackPress = useEffectEvent((): boolean => {
    onBack?.()
    return true
  })
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress())
    return () => subscription.remove()
  }, [isEnabled])
}
