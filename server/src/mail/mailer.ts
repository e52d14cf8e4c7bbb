import nodemailer from 'nodemailer';
import type { Config } from '../config.ts';
import type { Language } from '../i18n/language.ts';
import { INLINE_IMAGE_ID, renderMailHtml, renderMailText } from './layout.ts';

const SMTP_TIMEOUT_MS = 20_000;

/** Every string is plain text in `language`; the layout escapes it. */
export interface Mail {
  to: string;
  language: Language;
  /** Also the heading. */
  subject: string;
  paragraphs: string[];
  /** Shown large: a verification code, a pickup code or a reference. */
  code?: string;
  image?: { png: Buffer; description: string };
  details?: { label: string; value: string }[];
  action?: { label: string; url: string };
  footnote?: string;
}

/** Send from a job, so that a slow or failing SMTP server never affects a request. */
export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = nodemailer.createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({
        from: config.mailFrom,
        to: { name: '', address: mail.to },
        subject: mail.subject,
        html: await renderMailHtml(mail, config.operator),
        text: renderMailText(mail, config.operator),
        attachments: mail.image && [
          { cid: INLINE_IMAGE_ID, filename: 'turna.png', content: mail.image.png },
        ],
      });
    },
  };
}
