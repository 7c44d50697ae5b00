import affirmationTexts from '@wellness/domain/locales/bn/affirmation-texts.json';
import alertMessage from '@wellness/domain/locales/bn/alert-message.json';
import consentMessage from '@wellness/domain/locales/bn/consent-message.json';
import fixedReplies from '@wellness/domain/locales/bn/fixed-replies.json';
import inviteMessage from '@wellness/domain/locales/bn/invite-message.json';
import legalNotices from '@wellness/domain/locales/bn/legal-notices.json';
import account from './account.json';
import affirmations from './affirmations.json';
import appLock from './app-lock.json';
import attachments from './attachments.json';
import auth from './auth.json';
import chat from './chat.json';
import common from './common.json';
import consent from './consent.json';
import contacts from './contacts.json';
import crisis from './crisis.json';
import dataExport from './data-export.json';
import dataImport from './data-import.json';
import deletion from './deletion.json';
import exerciseContent from './exercise-content.json';
import exercises from './exercises.json';
import flashcards from './flashcards.json';
import health from './health.json';
import home from './home.json';
import hotlines from './hotlines.json';
import invites from './invites.json';
import journal from './journal.json';
import journalEditor from './journal-editor.json';
import legal from './legal.json';
import mood from './mood.json';
import notifications from './notifications.json';
import parents from './parents.json';
import places from './places.json';
import premium from './premium.json';
import prompts from './prompts.json';
import reminders from './reminders.json';
import safetyPlan from './safety-plan.json';
import screenings from './screenings.json';
import sharedBooks from './shared-books.json';
import supporters from './supporters.json';
import sync from './sync.json';
import trends from './trends.json';
import ui from './ui.json';
import visibility from './visibility.json';

export const resources = {
  account,
  'affirmation-texts': affirmationTexts,
  affirmations,
  'alert-message': alertMessage,
  'app-lock': appLock,
  attachments,
  auth,
  chat,
  common,
  consent,
  'consent-message': consentMessage,
  contacts,
  crisis,
  'data-export': dataExport,
  'data-import': dataImport,
  deletion,
  'exercise-content': exerciseContent,
  exercises,
  'fixed-replies': fixedReplies,
  flashcards,
  health,
  home,
  hotlines,
  'invite-message': inviteMessage,
  invites,
  journal,
  'journal-editor': journalEditor,
  legal,
  'legal-notices': legalNotices,
  mood,
  notifications,
  parents,
  places,
  premium,
  prompts,
  reminders,
  'safety-plan': safetyPlan,
  screenings,
  'shared-books': sharedBooks,
  supporters,
  sync,
  trends,
  ui,
  visibility,
};
