import type { Account } from '@wellness/domain';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Services } from './services';
import type { AccountServices, SessionState } from './session/session-state';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useSessionState(): SessionState {
  return useStore(useServices().sessionManager.store);
}

export function useOptionalAccount(): Account | null {
  const state = useSessionState();
  return state.status === 'signed_in' ? state.account : null;
}

function useSignedInState() {
  const state = useSessionState();
  if (state.status !== 'signed_in') throw new Error(`Expected session status=signed_in, received ${state.status}`);
  return state;
}

export function useAccount(): Account {
  return useSignedInState().account;
}

export function useAccountServices(): AccountServices {
  return useSignedInState().accountServices;
}
