import { isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { readCsvFile } from '../../cli/csv.ts';
import { splitIntoChunks } from '../../database/chunks.ts';
import { withMessage } from '../../i18n/validationMessages.ts';
import { EmailSchema, PhoneSchema } from '../../values/contact.ts';
import type { CliCommand } from '../serverModule.ts';
import { omitDeletedAccounts } from './legacyErasure.ts';
import { LegacySourceSchema, NameSchema, UsernameSchema } from './schemas.ts';
import { legacyAccounts } from './tables.ts';

// Each step of the cost doubles the time of a sign-in attempt; 14 takes about a second.
const BCRYPT_HASH_PATTERN = /^\$2[aby]\$(0[4-9]|1[0-4])\$[./A-Za-z0-9]{53}$/;

const LegacyAccountRowSchema = z.object({
  source: z.string().toLowerCase().pipe(LegacySourceSchema),
  username: UsernameSchema,
  email: EmailSchema,
  name: NameSchema,
  phone: PhoneSchema.default(''),
  passwordHash: z.string().refine(
    (hash) => BCRYPT_HASH_PATTERN.test(hash),
    withMessage({
      en: 'Expected a bcrypt hash with a cost of 4 to 14.',
      tr: 'Maliyeti 4 ile 14 arasında olan bir bcrypt özeti olmalı.',
    }),
  ),
});

export const importLegacyAccountsCommand: CliCommand = {
  usage: 'import-legacy-accounts <file>',
  description:
    'Import the old apps’ accounts from CSV: source, username, email, name, phone, passwordHash',
  async run(dependencies, file) {
    const rows = await readCsvFile(file, LegacyAccountRowSchema, {
      uniqueColumns: ['source', 'username'],
    });
    let importedCount = 0;
    await dependencies.database.transaction(async (transaction) => {
      const accounts = await omitDeletedAccounts(dependencies, transaction, rows);
      for (const chunk of splitIntoChunks(accounts)) {
        const { rowCount } = await transaction
          .insert(legacyAccounts)
          .values(chunk)
          .onConflictDoUpdate({
            target: [legacyAccounts.source, legacyAccounts.username],
            set: {
              email: sql`excluded.email`,
              name: sql`excluded.name`,
              phone: sql`excluded.phone`,
              passwordHash: sql`excluded.password_hash`,
            },
            // Updating a linked account would restore a password that its member has replaced.
            setWhere: isNull(legacyAccounts.userId),
          });
        importedCount += rowCount ?? 0;
      }
    });
    return `Accounts imported: ${importedCount}. Skipped as linked or deleted: ${rows.length - importedCount}.`;
  },
};
