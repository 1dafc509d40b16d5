import { screen, userEvent } from '@testing-library/react-native';

/** Waits until the control with this accessible name is on screen, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}
