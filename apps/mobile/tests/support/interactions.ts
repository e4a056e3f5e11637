import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { AppState, Platform } from 'react-native'

/** A query costs far more real time than advancing the fake timers, so it is repeated rarely. */
const POLL_OPTIONS = { interval: 250 }

/** Presses the control named `name`. While a sheet is open, only its controls are considered. */
export async function press(name, role = 'button') {
  await screen.findAllByRole(role, { name }, POLL_OPTIONS)
  const [sheet] = screen.container.queryAll((element) => element.props.role === 'dialog').reverse()
  await fireEvent.press((sheet ? within(sheet) : screen).getByRole(role, { name }))
}

/** Presses the list row that shows `text`. */
export async function pressRow(text) {
  await fireEvent.press(await screen.findByText(text, {}, POLL_OPTIONS))
}

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label, {}, POLL_OPTIONS), text)
}

/** Chooses the option labelled `optionLabel` in the `PickerField` labelled `label`. */
export async function selectOption(label, optionLabel) {
  if (Platform.OS === 'ios') await press(new RegExp(`^${label}: `))
  const [picker] = screen.container.queryAll(({ props }) => props.accessibilityLabel === label && props.items)
  const position = picker.props.items.findIndex((item) => item.label === optionLabel)
  if (position === -1) throw new Error(`Picker "${label}" has no option "${optionLabel}"`)
  if (Platform.OS !== 'ios') return fireEvent(picker, 'select', { nativeEvent: { position } })
  await fireEvent(picker, 'change', {
    nativeEvent: { newValue: picker.props.items[position].value, newIndex: position },
  })
  await press('Done')
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

const appStateListeners = new Set()

beforeEach(() => {
  appStateListeners.clear()
  AppState.currentState = 'active'
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener)
    return { remove: () => appStateListeners.delete(listener) }
  })
})

export async function setAppState(status) {
  AppState.currentState = status
  await act(async () => {
    for (const listener of [...appStateListeners]) listener(status)
  })
}
