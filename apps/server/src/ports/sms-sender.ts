import type { IncomingHttpHeaders } from 'node:http';

export interface SmsMessage {
  /** E.164. */
  to: string;
  text: string;
  /** Receives the provider's delivery reports. */
  statusCallbackUrl: string;
}

export type SmsRejectionReason = 'invalid_number' | 'opted_out' | 'provider_error';

/** A rejection is permanent. providerCode is for the log. */
type SmsResult = { isAccepted: true } | { isAccepted: false; reason: SmsRejectionReason; providerCode?: number };

export type SmsDeliveryStatus = 'accepted' | 'delivered' | 'undelivered';

interface StatusCallback {
  url: string;
  headers: IncomingHttpHeaders;
  fields: Record<string, string>;
}

export interface SmsSender {
  /** Rejects when a retry may succeed. After a timeout the provider may have accepted the message. */
  sendSms(message: SmsMessage): Promise<SmsResult>;
  /** Returns null unless the provider signed callback. */
  verifyStatusCallback(callback: StatusCallback): SmsDeliveryStatus | null;
}
