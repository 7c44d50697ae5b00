import type { NotificationKind } from '@wellness/domain';
import type { Href } from 'expo-router';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import { NoteIcon } from 'phosphor-react-native/src/icons/Note';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { Tint } from '../../ui/colors';
import type { Icon } from '../../ui/icon';
import { getSharedBookHref } from '../shared-books/book-navigation';

interface NotificationPresentation {
  icon: Icon;
  tint: Tint;
  getDestination: (subjectId: string) => Href;
}

export const PRESENTATION_BY_KIND: Record<NotificationKind, NotificationPresentation> = {
  parent_note: { icon: NoteIcon, tint: 'study', getDestination: () => '/parent-notes' },
  contact_offer: { icon: HandHeartIcon, tint: 'cbt', getDestination: () => '/contacts' },
  contact_offer_withdrawn: { icon: UsersIcon, tint: 'relaxation', getDestination: () => '/contacts' },
  supporter_note: { icon: EnvelopeSimpleIcon, tint: 'cbt', getDestination: () => '/notes' },
  join_request: { icon: UserPlusIcon, tint: 'grounding', getDestination: getSharedBookHref },
  join_approval: { icon: BooksIcon, tint: 'relaxation', getDestination: getSharedBookHref },
  shared_entry: { icon: BookOpenIcon, tint: 'breathing', getDestination: getSharedBookHref },
};
