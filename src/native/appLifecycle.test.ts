import { AppState } from 'react-native';
import { appLifecycle } from './appLifecycle';

it.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('notifies of the app state %s %i time(s)', (state, callCount) => {
  const listener = jest.fn();
  appLifecycle.subscribeToForeground(listener);

  const [, emitState] = AppState.addEventListener.mock.lastCall;
  emitState(state);

  expect(listener).toHaveBeenCalledTimes(callCount);
});
