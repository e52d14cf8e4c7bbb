import { afterAll, describe, expect, it } from 'vitest';
import { createDevConfig } from '../../dev/config.ts';
import { startMailServer } from '../../dev/mailServer.ts';
import { createSmtpMailer, type Mail } from '../../src/mail/mailer.ts';

const mailServer = await startMailServer();
afterAll(() => mailServer.stop());

async function deliverMail(overrides: Partial<Mail>) {
  await createSmtpMailer(createDevConfig({ smtpUrl: mailServer.url })).send({
    to: 'ayse@example.com',
    language: 'tr',
    subject: 'Gönderiniz dolapta',
    paragraphs: [],
    ...overrides,
  });
  return mailServer.messages[0];
}

describe('the SMTP mailer', () => {
  it('sends the content as HTML and as text', async () => {
    const url = 'https://example.com/reset';

    const mail = await deliverMail({ code: '482913', action: { label: 'Aç', url } });

    expect(mail).toMatchObject({ to: 'ayse@example.com', subject: 'Gönderiniz dolapta' });
    for (const part of [mail.html, mail.text]) expect(part).toMatch(/482913[^]*example.com\/reset/);
  });

  it('escapes markup in the HTML part', async () => {
    const mail = await deliverMail({ paragraphs: ['Merhaba <b>Ayşe</b>'] });

    expect(mail.html).toContain('Merhaba &lt;b&gt;Ayşe&lt;/b&gt;');
  });

  it('keeps a line break in the subject from starting a header', async () => {
    const mail = await deliverMail({ subject: 'Ayşe\r\nBcc: other@example.com' });

    expect(mail).toMatchObject({ to: 'ayse@example.com', subject: 'Ayşe Bcc: other@example.com' });
  });

  it('embeds an image', async () => {
    const mail = await deliverMail({ image: { png: Buffer.from('png'), description: 'QR' } });

    expect(mail.html).toContain(`src="data:image/png;base64,${btoa('png')}"`);
  });
});
