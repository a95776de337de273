import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { buildSnapshot } from './builders';
import { createFakeDevice } from './fakes/fakeDevice';
import { createSeededStorage } from './fakes/memoryStorage';

/** Renders the whole app on a fake device that holds `records`, and waits for its first screen. */
export async function renderApp(records = {}, deviceOverrides = {}) {
  const storage = await createSeededStorage(buildSnapshot(records));
  const device = createFakeDevice({ storage, ...deviceOverrides });
  render(<App device={device} />);
  await screen.findAllByRole('heading', {}, { timeout: 30_000 });
  return device;
}

/** Presses a control and flushes the promises that the press starts. */
export async function pressControl(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function typeText(label, text) {
  const field = screen.getByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
