import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../src/App';
import { NOW } from '../factories';
import { createFakeServices } from '../fakes/services';

const SETTLE_MS = 200;

/** Lets storage, fetches and the renders they cause finish. */
export async function settleApp(durationMs = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function buildSettings(overrides = {}) {
  return {
    weights: { value: 1, building: 1, location: 1, disaster: 1 },
    compareIds: [],
    language: null,
    loan: null,
    listSort: 'dateAdded',
    lastExportedAt: null,
    updatedAt: NOW,
    ...overrides,
  };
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
      settings: settings && buildSettings(settings),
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
