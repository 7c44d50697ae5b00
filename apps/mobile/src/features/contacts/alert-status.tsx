import { isAlertOverdue, type ContactAlert } from '@wellness/domain';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useAnnouncement } from '../../ui/announce';
import { ListRow } from '../../ui/list-row';

const APPEARANCE_BY_STATUS = {
  awaiting_confirmation: { icon: ClockIcon, tint: 'study' },
  scheduled: { icon: ClockIcon, tint: 'study' },
  overdue: { icon: ClockIcon, tint: 'cbt' },
  sent: { icon: CheckIcon, tint: 'breathing' },
  delivered: { icon: ChecksIcon, tint: 'breathing' },
  failed: { icon: XIcon, tint: 'cbt' },
  cancelled: { icon: MinusIcon, tint: 'relaxation' },
} as const;

interface AlertStatusProps {
  alert: ContactAlert;
  serverTime: Date;
  isAnnounced?: boolean;
}

export function AlertStatus({ alert, serverTime, isAnnounced = false }: AlertStatusProps) {
  const { t } = useTranslation('contacts');
  const { formatDate, formatTime } = useFormatters();
  const status = isAlertOverdue(alert, serverTime) ? 'overdue' : alert.status;
  const reason = status === 'overdue' ? status : alert.reason;
  const title = t(`status.${status}`, { name: alert.contactName });
  const time = alert.sentAt ?? alert.dueAt;
  const origin = t(alert.isAutomatic ? 'history.automatic' : 'history.manual', {
    date: formatDate(time, 'dayShortMonth'),
    time: formatTime(time),
  });
  useAnnouncement(isAnnounced ? title : null);

  return (
    <ListRow
      {...APPEARANCE_BY_STATUS[status]}
      title={title}
      description={reason ? `${t(`reasons.${reason}`)}\n${origin}` : origin}
    />
  );
}
