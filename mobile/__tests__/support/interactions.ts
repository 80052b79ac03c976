import { fireEvent, screen } from '@testing-library/react-native'

type Name = string | RegExp

/** Finds the last match, since a sheet or dialog renders after the screen that it covers. */
const findControl = async (role: string, name: Name) =>
  (await screen.findAllByRole(role, { name, disabled: false })).at(-1)!

/** Matches a row's or a picker's label, which goes on with its details after a comma. */
const matchLeadingText = (text: string) => new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`)

export const pressButton = async (name: Name) =>
  fireEvent.press(await findControl('button', typeof name === 'string' ? matchLeadingText(name) : name))

export const pressSegment = async (name: Name) => fireEvent.press(await findControl('tab', name))

export const pressTab = async (label: string) =>
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1)!)

export const toggleSwitch = async (name: Name) => fireEvent.press(await findControl('switch', name))

export const fillField = async (label: string, text: string) =>
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1)!, text)

export const chooseOption = async (fieldLabel: string, option: Name) => {
  await pressButton(fieldLabel)
  await pressButton(option)
}

export const chooseDate = async (fieldLabel: string, value: string) => {
  await pressButton(fieldLabel)
  await fillField('Date picker', value)
}

export const expectText = async (text: Name) =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen()
