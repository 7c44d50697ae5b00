import { APP_NAME } from '../account/index.ts';
import { CONSENT_LINK_LIFETIME_DAY_COUNT } from './consent-api.ts';

type MessageKey = `request.${'title' | 'introduction' | 'privacy' | 'action' | 'validity' | 'notParent'}`;
type Translate = (key: MessageKey, values: { name: string; appName: string; dayCount: number }) => string;

interface ConsentMessage {
  subject: string;
  paragraphs: string[];
  actionLabel: string;
  closingParagraphs: string[];
}

/** The phone's preview and the server's e-mail both use this, so they cannot differ. */
export function composeConsentMessage(translate: Translate, childName: string): ConsentMessage {
  const values = { name: childName, appName: APP_NAME, dayCount: CONSENT_LINK_LIFETIME_DAY_COUNT };
  return {
    subject: translate('request.title', values),
    paragraphs: [translate('request.introduction', values), translate('request.privacy', values)],
    actionLabel: translate('request.action', values),
    closingParagraphs: [translate('request.validity', values), translate('request.notParent', values)],
  };
}
