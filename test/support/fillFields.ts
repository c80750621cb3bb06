import { screen, userEvent } from '@testing-library/react-native';
import { settleApp } from './renderApp';

/** Pastes into each field and blurs it, which triggers its validation. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await userEvent.paste(screen.getByLabelText(label), text);
  }
  await settleApp();
}
