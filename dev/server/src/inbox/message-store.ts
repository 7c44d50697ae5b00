const MAX_MESSAGE_COUNT = 5000;

export interface InboxMessage {
  channel: 'mail' | 'sms';
  /** An e-mail address, or a phone number in E.164 format. */
  to: string;
  /** subject and html are empty for an SMS. */
  subject: string;
  text: string;
  html: string;
}

export interface StoredMessage {
  id: number;
  receivedAt: Date;
  message: InboxMessage;
}

/** Holds the mail and SMS of one process, newest first. */
export class MessageStore {
  #entries: StoredMessage[] = [];

  addMessage(message: InboxMessage): void {
    const id = (this.#entries[0]?.id ?? 0) + 1;
    this.#entries = [{ id, receivedAt: new Date(), message }, ...this.#entries].slice(0, MAX_MESSAGE_COUNT);
  }

  listEntries(): readonly StoredMessage[] {
    return this.#entries;
  }

  listMessages(to?: string): InboxMessage[] {
    return this.#entries.map((entry) => entry.message).filter((message) => to === undefined || message.to === to);
  }
}
