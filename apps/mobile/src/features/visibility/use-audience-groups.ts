import type { UseQueryResult } from '@tanstack/react-query';
import { listAutoAlertContacts, type SharedBook } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useAccountServices } from '../../data/services-context';
import { useContacts } from '../contacts/use-contacts';
import { useInviteStatusText } from '../invites/use-invite-status-text';
import { useInvites } from '../invites/use-invites';
import { useParentLink } from '../parents/use-parent-link';
import { useEntitlements, useEntitlementStatus } from '../premium/use-entitlements';
import { useBookOverview } from '../shared-books/use-books';

interface Person {
  id: string;
  name: string;
  detail?: string;
}

export interface AudienceGroup {
  name: 'parent' | 'supporters' | 'members' | 'contacts' | 'school';
  people: Person[];
}

/** Each other member once, with the titles of the books that they share with userId. */
function listOtherMembers(books: SharedBook[], userId: string): Person[] {
  const memberById = new Map(books.flatMap(({ members }) => members).map((member) => [member.id, member]));
  memberById.delete(userId);
  return [...memberById.values()].map((member) => {
    const sharedBooks = books.filter(({ members }) => members.some(({ id }) => id === member.id));
    return { ...member, detail: sharedBooks.map(({ title }) => title).join(' · ') };
  });
}

/** groups is complete only when every query has data. */
export function useAudienceGroups(): { groups: AudienceGroup[]; queries: UseQueryResult[] } {
  const { t } = useTranslation('visibility');
  const { userId } = useAccountServices();
  const getStatusText = useInviteStatusText();
  const parentQuery = useParentLink();
  const invitesQuery = useInvites();
  const booksQuery = useBookOverview();
  const contactsQuery = useContacts();
  const entitlementsQuery = useEntitlementStatus();
  const { schoolName } = useEntitlements();

  const parent = parentQuery.data?.parent;
  const invites = invitesQuery.data?.invites ?? [];
  const supporters = invites
    .filter(({ bookId, status }) => bookId === null && status !== 'expired')
    .map((invite) => ({ ...invite, detail: getStatusText(invite) }));
  const invitedMembers = invites
    .filter(({ bookId, status }) => bookId !== null && status === 'open')
    .map((invite) => ({ ...invite, detail: t('invited') }));
  const requestedOwners = (booksQuery.data?.requestedBooks ?? []).map(({ id, title, ownerName }) => ({
    id,
    name: ownerName,
    detail: t('requested', { title }),
  }));
  const members = listOtherMembers(booksQuery.data?.books ?? [], userId);
  const autoAlertContacts = contactsQuery.data ? listAutoAlertContacts(contactsQuery.data) : [];
  const contacts = (contactsQuery.data?.contacts ?? []).map((contact) => ({
    ...contact,
    detail: t(autoAlertContacts.includes(contact) ? 'contacts.automatic' : 'contacts.manual'),
  }));

  return {
    queries: [parentQuery, invitesQuery, booksQuery, contactsQuery, entitlementsQuery],
    groups: [
      { name: 'parent', people: parent ? [parent] : [] },
      { name: 'supporters', people: supporters },
      { name: 'members', people: [...members, ...invitedMembers, ...requestedOwners] },
      { name: 'contacts', people: contacts },
      { name: 'school', people: schoolName === null ? [] : [{ id: 'school', name: schoolName }] },
    ],
  };
}
