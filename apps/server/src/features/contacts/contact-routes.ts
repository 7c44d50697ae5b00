import { CONTACT_NAME_MAX_GRAPHEME_COUNT, type ContactInput, type ContactList } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Executor } from '../../database/database.ts';
import { runUserTransaction } from '../../database/user-transaction.ts';
import type { Caller } from '../../http/route-access.ts';
import { registerRoute } from '../../http/routes.ts';
import { createNameSchema, languageSchema, typedInputSchema, uuidSchema } from '../../http/schemas.ts';
import type { ServerContext } from '../../server-context.ts';
import { deleteAlertPause, deleteContact, getContactList } from './contact-repository.ts';
import { saveContact } from './contact-service.ts';
import { requireMobileNumber } from './phone-number.ts';

const contactParamsSchema = Joi.object<{ contactId: string }, true>({ contactId: uuidSchema });

const contactSchema = Joi.object<ContactInput, true>({
  name: createNameSchema(CONTACT_NAME_MAX_GRAPHEME_COUNT),
  phoneNumber: typedInputSchema,
  language: languageSchema,
  autoNotify: Joi.boolean(),
});

export function registerContactRoutes(app: FastifyInstance, { database }: ServerContext): void {
  function changeContactList(
    caller: Caller,
    applyChange: (transaction: Executor) => Promise<unknown>,
  ): Promise<ContactList> {
    return runUserTransaction(database, caller.userId, async (transaction) => {
      await applyChange(transaction);
      return getContactList(transaction, caller);
    });
  }

  registerRoute(app, 'GET /v1/contacts', {
    access: { roles: ['youth'] },
    handler: ({ caller }) =>
      runUserTransaction(database, caller.userId, (transaction) => getContactList(transaction, caller)),
  });

  registerRoute(app, 'PUT /v1/contacts/:contactId', {
    access: { roles: ['youth'] },
    params: contactParamsSchema,
    body: contactSchema,
    handler({ caller, params, body }) {
      const phoneNumber = requireMobileNumber(body.phoneNumber, caller.account.countryCode);
      const contact = { ...body, phoneNumber, id: params.contactId, offeredByParentId: null };
      return changeContactList(caller, (transaction) => saveContact(transaction, caller, contact));
    },
  });

  registerRoute(app, 'DELETE /v1/contacts/:contactId', {
    access: { roles: ['youth'] },
    params: contactParamsSchema,
    handler: ({ caller, params }) =>
      changeContactList(caller, (transaction) =>
        deleteContact(transaction, { userId: caller.userId, id: params.contactId }),
      ),
  });

  registerRoute(app, 'POST /v1/contacts/confirm', {
    access: { roles: ['youth'] },
    handler: ({ caller }) => changeContactList(caller, (transaction) => deleteAlertPause(transaction, caller.userId)),
  });
}
