import { DAY_MS } from '@wellness/domain';
import { useCurrentTime } from '../../data/use-current-time';
import { useDeviceValue } from '../../data/values/use-stored-value';
import { defineValue } from '../../data/values/value-store';

/** The block expires because an older sibling may share the phone. */
const BLOCK_DURATION_MS = DAY_MS;
const BLOCK_END_TIME_MS = defineValue('signUpBlockEndTimeMs', 0);

/** Prevents a second attempt on this phone after a birth date below the minimum age. Sign-in stays open. */
export function useSignUpBlock() {
  const nowMs = useCurrentTime().getTime();
  const [endTimeMs, setEndTimeMs] = useDeviceValue(BLOCK_END_TIME_MS);
  return { isSignUpBlocked: nowMs < endTimeMs, blockSignUp: () => setEndTimeMs(nowMs + BLOCK_DURATION_MS) };
}
