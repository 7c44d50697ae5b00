export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted message. Otherwise rejects with mail_unavailable. */
  sendMail(message: MailMessage): Promise<void>;
}
