import '@shopify/flash-list/jestSetup'
import 'react-native-gesture-handler/jestSetup'
import { configure } from '@testing-library/react-native'

// Timers are fake, so this bounds simulated time. It covers Azure's delayed deletes and short retries.
configure({ asyncUtilTimeout: 15_000 })

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'))

// Expo's stream polyfill keeps the first `queueMicrotask` that it uses, which must not be one test's fake.
beforeAll(() => new ReadableStream({ start: (controller) => controller.enqueue(0) }).values().next())
