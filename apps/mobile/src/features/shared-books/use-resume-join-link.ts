import { router, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAccountServices } from '../../data/services-context';
import { defineValue } from '../../data/values/value-store';
import { useAuthFlow } from '../auth/auth-flow';

const HOME_GROUPS: (string | undefined)[] = ['(youth)', '(parent)', '(supporter)'];
/** Stored, because a young person can wait days for consent. */
const PENDING_JOIN_TOKEN = defineValue<string | null>('shared-books/pending-join-token', null);

/** Reopens the link from which the user signed up or in, once the navigator has reached an active account's home. */
export function useResumeJoinLink(): void {
  const { accountValues } = useAccountServices();
  // Read in the first signed-in render, because the auth flow is cleared when its screens unmount.
  const newTokenRef = useRef(useAuthFlow((flow) => flow.joinToken));
  const isAtHome = HOME_GROUPS.includes(useSegments()[0]);

  useEffect(() => {
    try {
      if (newTokenRef.current !== null) accountValues.setValue(PENDING_JOIN_TOKEN, newTokenRef.current);
      newTokenRef.current = null;
      const token = accountValues.getValue(PENDING_JOIN_TOKEN);
      if (!isAtHome || token === null) return;
      accountValues.removeValue(PENDING_JOIN_TOKEN);
      router.push({ pathname: '/join/[token]', params: { token } });
    } catch {
      // A storage failure must not close the app. The link is still in the user's messages.
    }
  }, [accountValues, isAtHome]);
}
