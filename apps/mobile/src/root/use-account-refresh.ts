import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../data/api/query-client';
import { useAccount, useAccountServices, useServices } from '../data/services-context';
import { useOnForeground } from '../data/use-on-foreground';
import { useLanguage } from '../data/values/use-locale';

/** Runs sync, and keeps the account current with the server: at start, on foreground and on reconnection. */
export function useAccountRefresh(): void {
  const { sessionManager, clock } = useServices();
  const { syncEngine } = useAccountServices();
  const account = useAccount();
  const [language] = useLanguage();
  const isOnline = useIsOnline();

  function refreshFromServer(): void {
    const timeZone = clock.getTimeZone();
    const hasChanges = account.state === 'active' && (account.language !== language || account.timeZone !== timeZone);
    // After a failure the stored account stays in use until the next refresh.
    sessionManager.refreshAccount(hasChanges ? { language, timeZone } : undefined).catch(() => undefined);
    void syncEngine.syncNow();
  }

  useEffect(() => {
    syncEngine.start();
    return () => syncEngine.stop();
  }, [syncEngine]);

  const handleStateChange = useEffectEvent(refreshFromServer);
  useEffect(() => {
    if (isOnline) handleStateChange();
  }, [isOnline, language, account.state]);
  useOnForeground(refreshFromServer);
}
