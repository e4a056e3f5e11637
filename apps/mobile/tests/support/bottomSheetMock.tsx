import { useImperativeHandle, useState } from 'react'
import { ScrollView, TextInput } from 'react-native'

export const BottomSheetScrollView = ScrollView
export const BottomSheetTextInput = TextInput
export const BottomSheetBackdrop = () => null
export const BottomSheetModalProvider = ({ children }) => children

/** Unlike the library's own mock, it renders its content only while presented. */
export function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false)
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss: () => setIsPresented(false) }))
  return isPresented ? children : null
}
