import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

it('opens the dialog once, however often its screen renders', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  const DatePicker = jest.requireActual('@/adapters/DatePicker').default
  const buildPicker = () => (
    <DatePicker mode="date" initialValue={new Date()} onSelect={jest.fn()} onClose={jest.fn()} />
  )
  await render(buildPicker())

  await screen.rerender(buildPicker())

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
})
