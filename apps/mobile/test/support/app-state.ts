import { act } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

/** Call before rendering. Returns a function that reports a new state to the app's listeners. */
export function mockAppState(): (state: AppStateStatus) => Promise<void> {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => act(() => [...listeners].forEach((listener) => listener(state)));
}
