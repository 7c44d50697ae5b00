import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../data/services-context';
import { useIsScreenVisible } from '../../ui/screen-visibility';
import { resetAuthFlow, useAuthFlow, type AuthFlow } from './auth-flow';
import { loadAuthFlow } from './auth-flow-storage';

/** Resumes an interrupted flow on mount and clears the flow on unmount. Welcome, the stack's anchor, calls it. */
export function useAuthFlowLifetime(): void {
  const services = useServices();
  const isScreenVisible = useIsScreenVisible();
  const resumeFlow = useEffectEvent((flow: AuthFlow | null) => {
    // A screen that a link opened stays on top.
    if (flow === null || !isScreenVisible) return;
    useAuthFlow.setState(flow);
    router.push('/code');
  });

  useEffect(() => {
    void loadAuthFlow(services).then((flow) => resumeFlow(flow));
    return resetAuthFlow;
  }, [services]);
}
