import { notifyManager } from '@tanstack/react-query';
import type { Account } from '@wellness/domain';
import { act, configure, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler, type ReactElement } from 'react';
import type { Services } from '../../src/data/services';
import type { AccountServices } from '../../src/data/session/session-state';
import { AppProviders } from '../../src/root/app-providers';
import { createServices } from '../../src/root/create-services';
import { createFakePorts } from '../fakes/create-fake-ports';
import { FAKE_API_URLS } from '../fakes/fake-api';
import { createSession } from './create-session';

// The first render of a screen also transforms its modules.
configure({ asyncUtilTimeout: 30_000 });

// The default scheduler is a zero-delay timer, which is dropped when renderApp ends the fake timers.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

export type FakePorts = ReturnType<typeof createFakePorts>;

export interface TestApp {
  ports: FakePorts;
  services: Services;
  getAccountServices: () => AccountServices;
}

export interface RenderOptions {
  /** Null starts with whatever ports holds, which for new ports is no session. */
  account?: Partial<Account> | null;
  /** Pass the ports of an earlier render to restart the app on the same phone. */
  ports?: FakePorts;
  /** Runs after sign-in and before the first render. */
  prepare?: (app: TestApp) => unknown;
  /** Called for every React commit. */
  onRender?: () => void;
  /** Replaces the real route tree, so that other screens are neither loaded nor rendered. */
  routes?: Record<string, () => ReactElement | null>;
}

/** Renders the real route tree at path, on fake ports. */
export async function renderApp(
  path: string,
  { account = {}, ports = createFakePorts(), prepare, onRender = () => {}, routes }: RenderOptions = {},
) {
  const services = createServices(ports, FAKE_API_URLS);
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  // A finite gcTime starts timers that keep Jest from exiting.
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  const app: TestApp = {
    ports,
    services,
    getAccountServices() {
      const state = services.sessionManager.store.getState();
      if (state.status !== 'signed_in') throw new Error(`Expected status=signed_in, received ${state.status}`);
      return state.accountServices;
    },
  };

  await services.sessionManager.restoreSession();
  if (account !== null) await services.sessionManager.signIn(createSession(account));
  await prepare?.(app);

  const view = await renderRouter(routes ?? './src/app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onRender}>
        <AppProviders services={services}>{children}</AppProviders>
      </Profiler>
    ),
  });
  // renderRouter enables fake timers. Those that are due must run before real timers replace them.
  await act(() => jest.advanceTimersByTimeAsync(0));
  jest.useRealTimers();
  await screen.findAllByRole('button');
  return { ...app, getPathname: () => view.getPathname(), unmount: () => view.unmount() };
}
