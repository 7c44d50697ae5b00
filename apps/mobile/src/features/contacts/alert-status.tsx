import { ALERT_DELAY_MS, isAlertOverdue, type ContactAlert } from '@wellness/domain';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { useAnnouncement } from '../../ui/announce';
import { IconDiamond } from '../../ui/diamond';
import { ListRow } from '../../ui/list-row';
import { useTheme } from '../../ui/theme';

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
  /** Aligns the icon and text with those of the ContactIdentity above. */
  isBelowIdentity?: boolean;
}

/** A cancelled automatic alert may not have reached dueAt, so its time is the start of its countdown. */
function getAlertTime({ status, isAutomatic, sentAt, dueAt }: ContactAlert): string {
  if (status === 'cancelled' && isAutomatic) return new Date(Date.parse(dueAt) - ALERT_DELAY_MS).toISOString();
  return sentAt ?? dueAt;
}

export function AlertStatus({ alert, serverTime, isAnnounced = false, isBelowIdentity = false }: AlertStatusProps) {
  const { t } = useTranslation('contacts');
  const { formatDate, formatTime } = useFormatters();
  const { isLargeText } = useTheme();
  const status = isAlertOverdue(alert, serverTime) ? 'overdue' : alert.status;
  const reason = status === 'overdue' ? status : alert.reason;
  const title = t(`status.${status}`, { name: alert.contactName });
  const time = getAlertTime(alert);
  const origin = t(alert.isAutomatic ? 'history.automatic' : 'history.manual', {
    date: formatDate(time, 'dayShortMonth'),
    time: formatTime(time),
  });
  useAnnouncement(isAnnounced ? title : null);

  return (
    <ListRow
      leading={
        !isLargeText && (
          <View style={isBelowIdentity && styles.iconBelowAvatar}>
            <IconDiamond {...APPEARANCE_BY_STATUS[status]} />
          </View>
        )
      }
      title={title}
      description={reason ? `${t(`reasons.${reason}`)}\n${origin}` : origin}
    />
  );
}

const styles = StyleSheet.create({
  iconBelowAvatar: { marginLeft: 4, marginRight: 6 },
});
