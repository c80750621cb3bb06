import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, renderApp, settleApp } from './renderApp';

export async function renderSettings(options) {
  const result = await renderApp(options);
  await openTab('Settings');
  return result;
}

export async function loadSettings(services) {
  return (await services.propertyStore.loadRecords()).records.settings;
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}
