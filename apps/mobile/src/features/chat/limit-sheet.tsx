import { FREE_CHAT_MESSAGE_COUNT, getChatLimitResetTime, type Instant } from '@wellness/domain';
import { router } from 'expo-router';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Sheet } from '../../ui/sheet';
import { HotlineCard } from '../hotlines/hotline-card';
import { CompanionMark } from './companion-mark';

interface LimitSheetProps {
  resetsAt: Instant | undefined;
  /** False shows a hotline in place of the Premium offer. */
  canOfferPremium: boolean;
  onOpenJournal: () => void;
  onClose: () => void;
}

export function LimitSheet({ resetsAt, canOfferPremium, onOpenJournal, onClose }: LimitSheetProps) {
  const { t } = useTranslation(['chat', 'common']);
  const { formatTime } = useFormatters();
  const isWindowShort = useIsWindowShort();
  const nextMidnight = getChatLimitResetTime(useCurrentTime(), useServices().clock.getTimeZone());
  // After a time-zone change, the current period still ends at the old zone's midnight.
  const isResetAtMidnight = resetsAt === undefined || resetsAt === nextMidnight.toISOString();

  function handleOpenJournal(): void {
    onClose();
    onOpenJournal();
  }

  function handleOpenPremium(): void {
    onClose();
    router.push('/premium');
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      header={!isWindowShort && <CompanionMark size={64} />}
      title={t('limit.title', { total: FREE_CHAT_MESSAGE_COUNT })}
      message={isResetAtMidnight ? t('limit.message') : t('limit.messageWithTime', { time: formatTime(resetsAt) })}
      footer={
        <>
          <Button
            variant={canOfferPremium ? 'primary' : 'secondary'}
            icon={BookOpenIcon}
            label={t('limit.journal')}
            onPress={handleOpenJournal}
          />
          {canOfferPremium && <Button variant="secondary" label={t('limit.premium')} onPress={handleOpenPremium} />}
          <Button variant="link" label={t('common:actions.close')} onPress={onClose} />
        </>
      }
    >
      {canOfferPremium ? (
        <Notice kind="success" icon={LifebuoyIcon} title={t('limit.crisisTitle')} message={t('limit.crisisMessage')} />
      ) : (
        <HotlineCard title={t('limit.hotlineTitle')} message={t('limit.hotlineMessage')} link={null} />
      )}
    </Sheet>
  );
}
