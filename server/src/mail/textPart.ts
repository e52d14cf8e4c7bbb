import type { Config } from '../config.ts';
import type { LabelledValue, Mail } from './mailer.ts';

function formatValues(values: LabelledValue[]): string {
  return values.map(({ label, value }) => `${label}: ${value}`).join('\n');
}

export function renderMailText(mail: Mail, operator: Config['operator']): string {
  const { subject, paragraphs, code, notice, action, receipt, details, link, footnote } = mail;
  const blocks = [
    subject,
    ...paragraphs,
    code,
    notice,
    action && `${action.label}: ${action.url}`,
    receipt && formatValues([...receipt.lines, receipt.total]),
    details && formatValues(details),
    link && `${link.label}: ${link.url}`,
    footnote,
    [operator.name, operator.address, operator.email].join('\n'),
  ];
  return blocks.filter(Boolean).join('\n\n');
}
