import type { Invite } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';

export function useInviteStatusText(): (invite: Invite) => string {
  const { t } = useTranslation('invites');
  const { formatDate } = useFormatters();
  return ({ status, expiresAt }) => t(`list.${status}`, { date: formatDate(expiresAt, 'dayMonth') });
}
