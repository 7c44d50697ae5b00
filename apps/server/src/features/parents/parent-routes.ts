import type { LinkedChildList, ParentNoteInput } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Caller } from '../../http/route-access.ts';
import { registerRoute } from '../../http/routes.ts';
import { typedInputSchema, uuidSchema } from '../../http/schemas.ts';
import type { ServerContext } from '../../server-context.ts';
import { formatPhoneNumber, requireMobileNumber } from '../contacts/phone-number.ts';
import { assertLinkApproved, listChildren, runParentTransaction, setChildConsent } from './children-service.ts';
import { saveContactOffer, withdrawContactOffer } from './contact-offer-service.ts';
import { sendParentNote } from './parent-note-service.ts';

const PARENT_ACCESS = { roles: ['parent'] } as const;

const childParamsSchema = Joi.object<{ childId: string }, true>({ childId: uuidSchema });

/** The routes of the parent's dashboard. */
export function registerParentRoutes(app: FastifyInstance, context: ServerContext): void {
  async function getChildList(parent: Caller): Promise<LinkedChildList> {
    const children = (await listChildren(context, parent)).map(({ offeredPhoneNumber, ...child }) => ({
      ...child,
      offeredPhoneNumber: offeredPhoneNumber && formatPhoneNumber(offeredPhoneNumber),
    }));
    return { children };
  }

  registerRoute(app, 'GET /v1/children', { access: PARENT_ACCESS, handler: ({ caller }) => getChildList(caller) });

  registerRoute(app, 'PUT /v1/children/:childId/consent', {
    access: PARENT_ACCESS,
    params: childParamsSchema,
    body: Joi.object<{ hasConsent: boolean }, true>({ hasConsent: Joi.boolean() }),
    async handler({ caller, params: { childId }, body }) {
      await setChildConsent(context, { parentId: caller.userId, childId }, { ...body, method: 'parent_dashboard' });
      return getChildList(caller);
    },
  });

  registerRoute(app, 'PUT /v1/children/:childId/contact-offer', {
    access: PARENT_ACCESS,
    params: childParamsSchema,
    body: Joi.object<{ phoneNumber: string }, true>({ phoneNumber: typedInputSchema }),
    async handler({ caller, params: { childId }, body }) {
      const phoneNumber = requireMobileNumber(body.phoneNumber, caller.account.countryCode);
      await runParentTransaction(context, { parentId: caller.userId, childId }, (transaction, link) => {
        assertLinkApproved(link);
        return saveContactOffer(context, transaction, caller, { childId, phoneNumber });
      });
      return getChildList(caller);
    },
  });

  registerRoute(app, 'DELETE /v1/children/:childId/contact-offer', {
    access: PARENT_ACCESS,
    params: childParamsSchema,
    async handler({ caller, params: { childId } }) {
      const ids = { parentId: caller.userId, childId };
      await runParentTransaction(context, ids, (transaction) => withdrawContactOffer(context, transaction, ids));
      return getChildList(caller);
    },
  });

  registerRoute(app, 'POST /v1/children/:childId/notes', {
    access: PARENT_ACCESS,
    params: childParamsSchema,
    body: Joi.object<ParentNoteInput, true>({ id: uuidSchema, text: Joi.string().allow('') }),
    handler: ({ caller, params, body }) => sendParentNote(context, caller.account, params.childId, body),
  });
}
