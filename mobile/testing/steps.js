import { fireEvent, pass, screen } from './renderApp'

/** Presses a control, and lets its saves and requests finish. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await settle()
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await settle()
}

export async function settle() {
  for (let round = 0; round < 3; round++) await pass(20)
}
