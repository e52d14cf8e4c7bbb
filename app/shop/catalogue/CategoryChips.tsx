import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import type { Category } from '@/lib/api/catalogue';

type Props = {
  categories: Category[];
  selectedCategory: Category | undefined;
  onSelect: (categoryId: string | undefined) => void;
};

/** The top-level categories, and under them the subcategories of the selected one. */
export function CategoryChips({ categories, selectedCategory, onSelect }: Props) {
  const { t } = useTranslation();
  const topLevelId = selectedCategory?.parentId ?? selectedCategory?.id;
  const subcategories = categories.filter((category) => category.parentId === topLevelId);
  const renderChip = (id: string | undefined, label: string, selectedId: string | undefined) => (
    <Chip key={id} label={label} isSelected={id === selectedId} onPress={() => onSelect(id)} />
  );

  return (
    <>
      <ChipRow>
        {renderChip(undefined, t('common.all'), topLevelId)}
        {categories
          .filter((category) => category.parentId === null)
          .map(({ id, name }) => renderChip(id, name, topLevelId))}
      </ChipRow>
      {subcategories.length > 0 && (
        <ChipRow key={topLevelId}>
          {renderChip(topLevelId, t('shop.allInCategory'), selectedCategory?.id)}
          {subcategories.map(({ id, name }) => renderChip(id, name, selectedCategory?.id))}
        </ChipRow>
      )}
    </>
  );
}
