import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the last enabled match, which is the topmost when a sheet or dialog is open. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1));
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
