import { Banner, useAnnouncement, useToast, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import ClipboardClockIcon from 'lucide-react-native/icons/clipboard-clock'
import { type ReactNode, useEffect, useState } from 'react'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { useServices } from '../../../services/Services'

function CountdownBanner({ deadline }: { deadline: number }): ReactNode {
  const { t } = useLingui()
  const { clipboard, clock } = useServices()
  const showToast = useToast()
  const [now, setNow] = useState(clock.getMonotonicTime)
  const seconds = Math.max(0, Math.round((deadline - now) / 1000))
  const [initialSeconds] = useState(seconds)
  useAnnouncement(t`Copied. The clipboard clears in ${initialSeconds} seconds.`)

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getMonotonicTime()), 1000)
    return () => clearInterval(timer)
  }, [clock])

  const clearClipboard = (): Promise<void> =>
    clipboard.clear().then(
      () => showToast({ message: t`Clipboard cleared` }),
      () => showToast({ message: t`Couldn't clear the clipboard`, isError: true })
    )

  return (
    <Banner
      tone="accent"
      icon={ClipboardClockIcon}
      message={t`Clipboard clears in ${seconds} s`}
      action={{ label: t`Clear now`, onPress: clearClipboard }}
    />
  )
}

/** Shows a banner above `children` while the clipboard holds a value. The banner then takes the top safe-area inset. */
export function ClipboardCountdown({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets()
  const { deadline } = useStore(useServices().clipboard.countdown)
  return (
    <YStack flex={1}>
      {deadline !== null && (
        <YStack pt={insets.top} pl={insets.left} pr={insets.right} backgroundColor="accentTint">
          <CountdownBanner key={deadline} deadline={deadline} />
        </YStack>
      )}
      <SafeAreaInsetsContext value={deadline === null ? insets : { ...insets, top: 0 }}>
        {children}
      </SafeAreaInsetsContext>
    </YStack>
  )
}
