import { execFileSync } from 'node:child_process';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { App } from '../../src/App';
import { showToast } from '../../src/utils/showToast';
import { buildProperty } from '../factories';
import { openDetail, openTab, pressButton, renderApp } from '../support/renderApp';

// The other app tests apply no class names. These run NativeWind's phone runtime on the real global.css.
const nativeCss = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css'],
  {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

beforeEach(() => {
  setupAllComponents();
  registerCSS(nativeCss, { inlineRem: 16 });
  useColorScheme.mockReturnValue('light');
});

it('resolves the size, font and colour classes of a text', async () => {
  await renderApp();
  expect(screen.getByRole('heading', { name: 'Properties' })).toHaveStyle({
    fontSize: 26,
    lineHeight: 36,
    fontFamily: 'NotoSansJP-Bold',
    color: '#122A47',
  });
});

it('recolours a mounted screen when the phone switches to dark mode', async () => {
  const { services } = await renderApp();
  useColorScheme.mockReturnValue('dark');
  screen.rerender(<App services={services} />);
  expect(screen.getByRole('heading', { name: 'Properties' })).toHaveStyle({ color: '#F4F7FC' });
});

it('resolves colours inside a sheet', async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton(/^Language/);
  expect(screen.getByRole('heading', { name: 'Language' })).toHaveStyle({ color: '#122A47' });
});

it('resolves colours inside a toast', async () => {
  await renderApp();
  act(() => showToast('success', 'Saved'));
  expect(screen.getByText('Saved')).toHaveStyle({ color: '#FFFFFF' });
});

it('dims a button while it is pressed', async () => {
  await renderApp();
  const button = screen.getByRole('button', { name: 'Enter manually' });
  fireEvent(button, 'pressIn');
  expect(button.props.style.opacity).toBeCloseTo(0.7);
});

it('passes no class name to a component that ignores it', async () => {
  await renderApp({ properties: [buildProperty()] });
  await openDetail();
  const unstyledElements = screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && props.className,
  );
  expect(unstyledElements.map(({ props }) => props.className)).toEqual([]);
});
