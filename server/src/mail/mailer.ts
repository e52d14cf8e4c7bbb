import nodemailer from 'nodemailer';
import type { Config } from '../config.ts';
import type { Language } from '../i18n/language.ts';
import { listInlineImages, renderMailHtml } from './htmlPart.ts';
import { renderMailText } from './textPart.ts';

const SMTP_TIMEOUT_MS = 20_000;

export interface LabelledValue {
  label: string;
  value: string;
}

interface Link {
  label: string;
  url: string;
}

/** The parts appear in this order. Every string is plain text in `language`; the layout escapes it. */
export interface Mail {
  to: string;
  language: Language;
  /** Also the heading. */
  subject: string;
  paragraphs: string[];
  /** Shown large: a verification code or a pickup code. */
  code?: string;
  image?: { png: Buffer; description: string };
  /** Highlighted, such as a deadline. */
  notice?: string;
  /** The mail's one button. */
  action?: Link;
  receipt?: { lines: LabelledValue[]; total: LabelledValue };
  details?: LabelledValue[];
  link?: Link;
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
        attachments: await listInlineImages(mail),
      });
    },
  };
}
