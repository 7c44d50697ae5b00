import { randomUUID } from 'node:crypto';
import type { ConsentAnswer, Language } from '@wellness/domain';
import { linkSampleFamily } from '../../../../dev/server/src/seed/parents.ts';
import type { SampleAccountOptions } from '../../../../dev/server/src/seed/sample-account.ts';
import { PARENT_PAGE_MAIL_QUEUE } from '../../src/features/parents/parent-page-links.ts';
import type { SignedInClient } from './test-client.ts';
import type { TestServer } from './test-server.ts';

export const APPROVAL_FORM = { decision: 'approved', adultConfirmation: 'on', parentName: 'Amma', language: 'en' };

export function createFamilyFlow(server: TestServer) {
  /** The path of the link in the newest message to email. */
  function getLinkPath(email: string) {
    return /https:\/\/[^/]+(\S+)/.exec(server.inbox.listMessages(email)[0].text)![1];
  }

  function createPendingChild(options?: SampleAccountOptions) {
    return server.createUser({ age: 15, state: 'pending_consent', ...options });
  }

  async function requestConsent(
    child: SignedInClient,
    parentEmail = `${randomUUID()}@example.test`,
    language: Language = 'en',
  ) {
    await child.request('POST /v1/consent/requests', { body: { parentEmail, language } });
    const path = getLinkPath(parentEmail);
    const params = { token: path.replace('/consent/', '') };
    const submitAnswer = (overrides?: Partial<ConsentAnswer>) =>
      server.signedOutClient.request('POST /v1/consent-links/:token', {
        params,
        body: { decision: 'approved', isAdultConfirmed: true, parentName: 'Amma', language, ...overrides },
      });
    return { child, parentEmail, path, token: params.token, submitAnswer };
  }

  async function createRequest(options?: SampleAccountOptions) {
    return requestConsent(await createPendingChild(options));
  }

  async function createFamily(childOptions?: SampleAccountOptions, existingParent?: SignedInClient) {
    const parent = existingParent ?? (await server.createUser({ role: 'parent', displayName: 'Amma' }));
    const child = await createPendingChild(childOptions);
    await linkSampleFamily(server.context, { parent: parent.account, child: child.account });
    const params = { childId: child.userId };
    return {
      parent,
      child,
      params,
      sendNote: (text: string, id: string = randomUUID()) =>
        parent.request('POST /v1/children/:childId/notes', { params, body: { id, text } }),
      setConsent: (hasConsent: boolean) =>
        parent.request('PUT /v1/children/:childId/consent', { params, body: { hasConsent } }),
      offerContact: (phoneNumber = '098765 43210') =>
        parent.request('PUT /v1/children/:childId/contact-offer', { params, body: { phoneNumber } }),
    };
  }

  async function requestParentPagePath(email: string) {
    await server.signedOutClient.submitForm('/parent', { email, language: 'en' });
    await server.runDueJobs(PARENT_PAGE_MAIL_QUEUE);
    return getLinkPath(email);
  }

  return { getLinkPath, createPendingChild, requestConsent, createRequest, createFamily, requestParentPagePath };
}

export async function getAccountState(user: SignedInClient) {
  return (await user.request('GET /v1/account')).state;
}

export async function listNoteTexts(child: SignedInClient) {
  return (await child.request('GET /v1/parent-notes')).notes.map(({ text }) => text);
}

export async function listNotificationKinds(user: SignedInClient) {
  return (await user.request('GET /v1/notifications')).items.map(({ kind }) => kind);
}

export async function listContactNames(child: SignedInClient) {
  return (await child.request('GET /v1/contacts')).contacts.map(({ name }) => name);
}
