import { SECOND_MS } from '@wellness/domain';
import Joi from 'joi';
import twilio from 'twilio';
import { httpsUrlSchema, readVariables, type Environment } from '../../config/environment.ts';
import type { SmsDeliveryStatus, SmsRejectionReason, SmsSender } from '../../ports/sms-sender.ts';

/** Below the expiry of an alert job. */
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** With the default, an alert could wait in Twilio's queue for 10 hours. */
const VALIDITY_PERIOD_SECONDS = 600;

const REASON_BY_ERROR_CODE = new Map<number | undefined, SmsRejectionReason>([
  [21211, 'invalid_number'],
  [21610, 'opted_out'],
  [21612, 'invalid_number'],
  [21614, 'invalid_number'],
]);

const FINAL_STATUS_BY_MESSAGE_STATUS = new Map<string | undefined, SmsDeliveryStatus>([
  ['delivered', 'delivered'],
  ['undelivered', 'undelivered'],
  ['failed', 'undelivered'],
  ['canceled', 'undelivered'],
]);

interface TwilioVariables {
  TWILIO_API_URL: string;
  TWILIO_ACCOUNT_SID: string;
  TWILIO_AUTH_TOKEN: string;
  TWILIO_MESSAGING_SERVICE_SID: string;
}

function isPermanentFailure(error: unknown): error is twilio.RestException {
  return error instanceof twilio.RestException && error.status < 500 && ![408, 429].includes(error.status);
}

export function createSmsSender(environment: Environment): SmsSender {
  const variables = readVariables<TwilioVariables>(environment, {
    TWILIO_API_URL: httpsUrlSchema,
    TWILIO_ACCOUNT_SID: Joi.string().pattern(/^AC[0-9a-fA-F]{32}$/),
    TWILIO_AUTH_TOKEN: Joi.string(),
    TWILIO_MESSAGING_SERVICE_SID: Joi.string().pattern(/^MG[0-9a-fA-F]{32}$/),
  });
  const client = twilio(variables.TWILIO_ACCOUNT_SID, variables.TWILIO_AUTH_TOKEN, { timeout: REQUEST_TIMEOUT_MS });
  client.api.baseUrl = new URL(variables.TWILIO_API_URL).origin;

  return {
    async sendSms({ to, text, statusCallbackUrl }) {
      try {
        await client.messages.create({
          to,
          body: text,
          messagingServiceSid: variables.TWILIO_MESSAGING_SERVICE_SID,
          statusCallback: statusCallbackUrl,
          validityPeriod: VALIDITY_PERIOD_SECONDS,
        });
        return { isAccepted: true };
      } catch (error) {
        if (!isPermanentFailure(error)) throw error;
        const reason = REASON_BY_ERROR_CODE.get(error.code) ?? 'provider_error';
        return { isAccepted: false, reason, providerCode: error.code };
      }
    },

    verifyStatusCallback({ url, headers, fields }) {
      const signature = String(headers['x-twilio-signature']);
      if (!twilio.validateRequest(variables.TWILIO_AUTH_TOKEN, signature, url, fields)) return null;
      return FINAL_STATUS_BY_MESSAGE_STATUS.get(fields.MessageStatus) ?? 'accepted';
    },
  };
}
