import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../src/App';
import { DEFAULT_SETTINGS } from '../../src/domain/records/settings';
import { buildProperty, NOW } from '../factories';
import { createFakeServices } from '../fakes/services';

const SETTLE_MS = 200;

/** Lets storage, fetches and the renders they cause finish. */
export async function settleApp(durationMs = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real App on fake timers, with the given records already stored and their photo files present. */
export async function renderApp({ properties = [], notes = [], photos = [], settings, ...overrides } = {}) {
  jest.useFakeTimers();
  const services = createFakeServices(overrides);
  for (const { fileName } of photos) await services.photoFiles.writeBase64(fileName, btoa(fileName));
  if (properties.length > 0 || settings) {
    await services.propertyStore.saveRecords({
      properties,
      notes,
      photos,
      settings: settings && { ...DEFAULT_SETTINGS, updatedAt: NOW, ...settings },
    });
  }

  render(<App services={services} />);
  await settleApp();
  return { services, user: userEvent.setup() };
}

export async function pressByRole(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await settleApp();
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export function openTab(name) {
  return pressByRole('tab', name);
}

export function openDetail(propertyName = 'パークサイド木場') {
  return pressButton(new RegExp(propertyName));
}

export async function chooseMenuAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}

/** Replaces a field's text without focusing or blurring it. */
export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

/** Opens the Detail screen of the default property, which is the only one unless `options` has others. */
export async function renderDetail(options = {}) {
  const app = await renderApp({ properties: [buildProperty()], ...options });
  await openDetail();
  return app;
}

export async function renderSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}
