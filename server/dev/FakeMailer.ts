import type { Mail, Mailer } from '../src/auth/mailer';

export interface ReceivedMail extends Mail {
  code: string | undefined;
}

/** Keeps mail in memory instead of sending it. */
export class FakeMailer implements Mailer {
  private readonly mails: ReceivedMail[] = [];

  constructor(private readonly onMail?: (mail: Mail) => void) {}

  async send(mail: Mail): Promise<void> {
    this.mails.push({ ...mail, code: mail.text.match(/\d{6}/)?.[0] });
    this.onMail?.(mail);
  }

  /** Returns the last mail to `email`, or to anyone if `email` is omitted. */
  findLastMail(email?: string): ReceivedMail | undefined {
    return this.mails.findLast(mail => email === undefined || mail.to === email);
  }
}
