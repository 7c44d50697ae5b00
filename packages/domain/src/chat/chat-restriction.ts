import { ADULT_AGE, getAccountAge, type Account } from '../account/index.ts';
import restrictedRegions from './restricted-regions.json' with { type: 'json' };

/** True where generative chat is off pending legal review. */
export function isChatRestricted(account: Account, now: Date): boolean {
  return restrictedRegions.some(
    ({ subdivisionCode, appliesTo }) =>
      subdivisionCode === account.subdivisionCode &&
      (appliesTo === 'everyone' || getAccountAge(account, now) < ADULT_AGE),
  );
}
