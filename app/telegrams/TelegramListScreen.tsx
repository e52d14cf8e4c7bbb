import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { CardListSkeleton } from '@/components/Skeleton';
import { useMemberTelegrams } from '@/lib/api/telegrams';
import { useMember } from '@/lib/auth/authStore';

import { OccasionIllustration } from './illustrations/OccasionIllustration';
import { LookupScreen } from './LookupScreen';
import { TelegramCard } from './TelegramCard';

/** A guest has no history on the server, and follows telegrams by reference instead. */
export function TelegramListScreen() {
  return useMember() ? <MemberTelegrams /> : <LookupScreen />;
}

function MemberTelegrams() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const telegramsQuery = useMemberTelegrams();

  return (
    <Screen
      title={t('telegrams.list.title')}
      isScrollable={false}
      updatedAt={telegramsQuery.dataUpdatedAt}
      actions={
        <IconButton
          icon="search-outline"
          label={t('telegrams.lookup.title')}
          onPress={() => navigation.navigate('TelegramLookup')}
        />
      }
      footer={
        telegramsQuery.data && (
          <Button
            icon="paper-plane"
            label={t('telegrams.send')}
            onPress={() => navigation.navigate('TelegramComposer')}
          />
        )
      }
    >
      <List
        data={telegramsQuery.data}
        keyExtractor={(telegram) => telegram.id}
        renderItem={({ item }) => <TelegramCard telegram={item} />}
        onRefresh={telegramsQuery.refetch}
        nextPageQuery={telegramsQuery}
        fallback={
          <QueryView query={telegramsQuery} skeleton={<CardListSkeleton />}>
            {() => (
              <EmptyState
                illustration={<OccasionIllustration occasion="invitation" />}
                title={t('telegrams.list.emptyTitle')}
                message={t('telegrams.list.emptyMessage')}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
