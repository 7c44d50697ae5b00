import { router, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAuthFlow } from '../auth/auth-flow';

const HOME_GROUPS: (string | undefined)[] = ['(youth)', '(parent)', '(supporter)'];

/** Reopens the link from which the user signed up or in, once the navigator has reached an active account's home. */
export function useResumeJoinLink(): void {
  // Read in the first signed-in render, because the auth flow is cleared when its screens unmount.
  const tokenRef = useRef(useAuthFlow((flow) => flow.joinToken));
  const isAtHome = HOME_GROUPS.includes(useSegments()[0]);

  useEffect(() => {
    const token = tokenRef.current;
    if (!isAtHome || token === null) return;
    tokenRef.current = null;
    router.push({ pathname: '/join/[token]', params: { token } });
  }, [isAtHome]);
}
