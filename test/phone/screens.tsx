// Drives the whole app as a walker does, by the names that a screen reader gives its controls.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/shell/App';

export async function launchApp() {
  render(<App />);
  await screen.findByLabelText('Planner', { includeHiddenElements: true }, { timeout: 20_000 });
}

/** Takes the last match, which is the one in front where a dialog is open. */
export async function tap(name: string | RegExp, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => fireEvent.press(control));
}

export const openTab = (name: string) =>
  act(async () => fireEvent.press(screen.getByLabelText(name)));

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** The stack, to arrive at a screen as another one would. */
const navigator = () =>
  screen.UNSAFE_root.findAll(({ props }) => props.route?.name === 'Tabs' && props.navigation)[0]
    .props.navigation;

export const openScreen = (name: string, params?: object) =>
  act(async () => navigator().navigate(name, params));

export const goBack = () => act(async () => navigator().popToTop());
