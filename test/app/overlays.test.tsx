import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { buildNote, buildProperty } from '../factories';
import { openDetail, openTab, pressButton, pressByRole, renderApp, settleApp } from '../support/renderApp';

async function openLanguageSheet() {
  await renderApp();
  await openTab('Settings');
  await pressButton(/^Language/);
}

async function openClearCacheDialog() {
  await renderApp();
  await openTab('Settings');
  await pressButton(/^Clear cached public data/);
}

afterEach(() => jest.clearAllMocks());

describe('a sheet', () => {
  it('hides the screen below from screen readers', async () => {
    await openLanguageSheet();
    expect(screen.queryByRole('tab', { name: 'Settings' })).toBeNull();
  });

  it('returns screen readers to the screen below on the escape gesture', async () => {
    await openLanguageSheet();
    fireEvent(screen.getByRole('heading', { name: 'Language' }), 'accessibilityEscape');
    expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('unmounts when it is closed before its first layout', async () => {
    await openLanguageSheet();
    await pressButton('Close');
    await settleApp(1_000);
    expect(screen.queryByText('日本語', { includeHiddenElements: true })).toBeNull();
  });

  it('resets its content when it is reopened while closing', async () => {
    await renderApp({ properties: [buildProperty()], notes: [buildNote()] });
    await openDetail();
    await pressButton('Share summary');
    await pressByRole('switch', /notes/);

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    fireEvent.press(screen.getByRole('button', { name: 'Share summary' }));

    expect(screen.getByRole('switch', { name: /notes/ })).not.toBeChecked();
  });
});

describe('a dialog', () => {
  it('hides the screen below from screen readers', async () => {
    await openClearCacheDialog();
    expect(screen.queryByRole('tab', { name: 'Settings' })).toBeNull();
  });

  it('announces its title', async () => {
    await openClearCacheDialog();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Clear cached public data?');
  });

  it('dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await openClearCacheDialog();
    expect(dismissKeyboard).toHaveBeenCalled();
  });
});
