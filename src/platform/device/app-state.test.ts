import type { AppStateStatus } from 'react-native';

import { createAppState } from './app-state';

class FakeAppStateLibrary {
  private listeners: ((state: AppStateStatus) => void)[] = [];

  constructor(public currentState: AppStateStatus) {}

  addEventListener(_type: 'change', listener: (state: AppStateStatus) => void) {
    this.listeners.push(listener);
  }

  changeState(state: AppStateStatus) {
    this.currentState = state;
    for (const listener of this.listeners) listener(state);
  }
}

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
] as const)('in the state %s, isForeground is %s', (state, expected) => {
  expect(createAppState(new FakeAppStateLibrary(state)).isForeground()).toBe(expected);
});

test('locking an iPhone leaves the foreground only after the inactive state', () => {
  const library = new FakeAppStateLibrary('active');
  const reportedValues: boolean[] = [];
  createAppState(library).setChangeListener((isForeground) => reportedValues.push(isForeground));

  library.changeState('inactive');
  library.changeState('background');

  expect(reportedValues).toEqual([true, false]);
});

test('reports when Control Center opens and when it closes', () => {
  const library = new FakeAppStateLibrary('active');
  const appState = createAppState(library);
  const reportedValues: boolean[] = [];
  appState.setInactiveListener(() => reportedValues.push(appState.isInactive()));

  library.changeState('inactive');
  library.changeState('active');

  expect(reportedValues).toEqual([true, false]);
});
