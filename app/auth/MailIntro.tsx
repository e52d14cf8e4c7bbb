import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';

import { MailIllustration } from './MailIllustration';

/** Explains the mail that a screen sends. */
export function MailIntro({ message }: { message: string }) {
  return (
    <Column gap="md" align="center">
      <MailIllustration size={120} />
      <Text variant="small" color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}
