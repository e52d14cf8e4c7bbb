import { useTranslation } from 'react-i18next';

import type { ButtonProps } from './Button';
import { EmptyState } from './EmptyState';
import { SearchIllustration } from './illustrations/SearchIllustration';

type Props = { searchText: string; action?: ButtonProps };

/** The empty state of a search. */
export function NoMatchesState({ searchText, action }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<SearchIllustration />}
      title={t('common.noMatchTitle')}
      message={t('common.noMatchFor', { searchText })}
      action={action}
    />
  );
}
