import { styled, View } from '@tamagui/core'

export const YStack = styled(View, { flexDirection: 'column' })

export const XStack = styled(View, { flexDirection: 'row', items: 'center' })

export const Card = styled(YStack, {
  backgroundColor: 'card',
  borderColor: 'line',
  borderWidth: 1,
  rounded: 'card',
  overflow: 'hidden',
})

export const Divider = styled(View, { height: 1, backgroundColor: 'line' })
