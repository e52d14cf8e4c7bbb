import type { ScreenProps } from '@/app/navigation/types';
import { Text } from '@/components/Text';
import { useDeleteText, useSavedTexts, useSaveText } from '@/lib/api/savedItems';

import { SavedItemCard } from './SavedItemCard';
import { SavedItemList } from './SavedItemList';
import { TextsIllustration } from './SavedItemsIllustration';

export function SavedTextsScreen({ navigation }: ScreenProps<'SavedTexts'>) {
  const textsQuery = useSavedTexts();
  const { mutateAsync: saveText } = useSaveText();
  const { mutateAsync: deleteText } = useDeleteText();

  return (
    <SavedItemList
      kind="texts"
      query={textsQuery}
      illustration={<TextsIllustration />}
      getSearchableText={({ title, body }) => `${title} ${body}`}
      onAdd={() => navigation.navigate('SavedTextEditor')}
      renderItem={({ id, title, body }) => (
        <SavedItemCard
          icon="document-text"
          name={title}
          onEdit={() => navigation.navigate('SavedTextEditor', { id })}
          onDelete={() => deleteText(id)}
          onRestore={() => saveText({ title, body })}
        >
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="small" color="textSecondary" numberOfLines={3}>
            {body}
          </Text>
        </SavedItemCard>
      )}
    />
  );
}
