import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveWithUndo } from '@/components/archive/useRemoveWithUndo';
import { Button } from '@/components/Button';
import { Row } from '@/components/Stack';
import { showErrorToast, showToast } from '@/components/Toast';
import { useMemberAction } from '@/components/useMemberAction';
import { useAddArchiveEntry, type ArchiveEntry } from '@/lib/api/archive';

import { LabelSheet } from './LabelSheet';

export function AddToArchiveButton({ trackingNo }: { trackingNo: string }) {
  const { t } = useTranslation();
  const { mutateAsync: addEntry, isPending } = useAddArchiveEntry();
  const addToArchive = useMemberAction(() => {
    addEntry({ trackingNo }).then(() => showToast({ message: t('archive.saved') }), showErrorToast);
  });
  return (
    <Button
      requiresConnection
      icon="bookmark-outline"
      label={t('archive.add')}
      isLoading={isPending}
      onPress={addToArchive}
    />
  );
}

export function SavedEntryActions({ entry }: { entry: ArchiveEntry }) {
  const { t } = useTranslation();
  const { removeEntry, isRemoving } = useRemoveWithUndo();
  const [isLabelSheetOpen, setIsLabelSheetOpen] = useState(false);
  return (
    <Row wrap gap="sm">
      <Button
        fill
        requiresConnection
        variant="secondary"
        icon="pricetag-outline"
        label={entry.label ? t('archive.editLabel') : t('archive.addLabel')}
        onPress={() => setIsLabelSheetOpen(true)}
      />
      <Button
        fill
        requiresConnection
        variant="destructive"
        icon="trash-outline"
        label={t('common.remove')}
        isLoading={isRemoving}
        onPress={() => void removeEntry(entry)}
      />
      <LabelSheet
        entry={entry}
        isOpen={isLabelSheetOpen}
        onClose={() => setIsLabelSheetOpen(false)}
      />
    </Row>
  );
}
