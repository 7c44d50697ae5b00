import { parseEmail } from '../text/index.ts';

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Removes what delivery ignores: a +tag, and dots at Gmail. email must be a result of parseEmail. */
export function getCanonicalMailbox(email: string): string {
  const [localPart = '', domain = ''] = email.replace(/\+.*@/, '@').split('@');
  return GMAIL_DOMAINS.includes(domain) ? `${localPart.replace(/\./g, '')}@gmail.com` : `${localPart}@${domain}`;
}

export function parseParentEmail(
  typedText: string,
  childEmail: string,
): { email: string; errorCode: null } | { errorCode: 'email_invalid' | 'parent_email_is_own' } {
  const email = parseEmail(typedText);
  if (email === null) return { errorCode: 'email_invalid' };
  if (getCanonicalMailbox(email) === getCanonicalMailbox(childEmail)) return { errorCode: 'parent_email_is_own' };
  return { email, errorCode: null };
}
