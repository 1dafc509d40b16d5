import { screen } from '@testing-library/react-native';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}
