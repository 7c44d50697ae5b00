import { ADULT_AGE, getAccountAge } from '@wellness/domain';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAccountServices } from '../../data/services-context';
import { countLocalOnlyItems } from '../../data/session/session-state';
import { useCurrentTime } from '../../data/use-current-time';
import { SectionHeader } from '../../ui/headings';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useEntitlementStatus } from '../premium/use-entitlements';

function SubscriptionNotice() {
  const { t } = useTranslation('deletion');
  const willRenew = useEntitlementStatus().data?.grants.some(({ subscription }) => subscription?.willRenew);
  if (!willRenew) return null;
  return (
    <Notice kind="error" icon={CreditCardIcon} title={t('subscription.title')} message={t('subscription.message')} />
  );
}

export function DeletionEffects() {
  const { t } = useTranslation('deletion');
  const account = useAccount();
  const services = useAccountServices();
  const isAdult = getAccountAge(account, useCurrentTime()) >= ADULT_AGE;
  const localOnlyCount = useSyncExternalStore(services.syncEngine.activity.subscribe, () =>
    countLocalOnlyItems(services),
  );

  return (
    <>
      {account.state === 'active' && <SubscriptionNotice />}
      {localOnlyCount > 0 && <Notice kind="error" message={t('localOnly', { count: localOnlyCount })} />}
      <Column>
        <SectionHeader variant="caption" title={t('effects.title')} />
        <IconLine icon={SignOutIcon}>
          {t(account.role === 'youth' ? 'effects.devicesAndAlerts' : 'effects.devices')}
        </IconLine>
        {isAdult && <IconLine icon={PauseIcon}>{t('effects.children')}</IconLine>}
        <IconLine icon={BooksIcon}>{t('effects.books')}</IconLine>
        <IconLine icon={CreditCardIcon}>{t('effects.billing')}</IconLine>
      </Column>
    </>
  );
}
