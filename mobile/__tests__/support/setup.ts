import { configure } from '@testing-library/react-native'
import { Platform } from 'react-native'
import WebSocket from 'ws'

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker')

Object.assign(globalThis, { WebSocket })
Object.defineProperty(Platform, 'isDisableAnimations', { value: true })
configure({ asyncUtilTimeout: 30_000 })

// Responses update the app at any moment, outside act. Tests wait for what they expect instead.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }))
