import { useAccount } from '../data/services-context';
import { CrisisBannerHost } from '../features/crisis/crisis-banner-host';
import { useDetectorWarmUp } from '../features/crisis/use-detector-warm-up';
import { PurchaseEffects } from '../features/premium/purchase-effects';
import { ReminderEffects } from '../features/reminders/reminder-effects';
import { useResumeJoinLink } from '../features/shared-books/use-resume-join-link';
import { useAccountRefresh } from './use-account-refresh';

/** Work that runs for as long as an account is signed in, whichever screen is open. */
export function AccountEffects() {
  const { state, role } = useAccount();
  useAccountRefresh();
  useResumeJoinLink();
  useDetectorWarmUp();

  if (state !== 'active') return null;
  return (
    <>
      <PurchaseEffects />
      {role === 'youth' && <ReminderEffects />}
      <CrisisBannerHost />
    </>
  );
}
