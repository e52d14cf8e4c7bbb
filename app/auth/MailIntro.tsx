import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsShortScreen } from '@/theme';

import { MailIllustration } from './MailIllustration';

/** Explains the mail that a screen sends. */
export function MailIntro({ message }: { message: string }) {
  const isShortScreen = useIsShortScreen();
  return (
    <Column gap="md">
      {/* On a short phone the picture would push the field under the keyboard. */}
      {!isShortScreen && (
        <Column align="center">
          <MailIllustration size={120} />
        </Column>
      )}
      <Text variant="small" color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}
