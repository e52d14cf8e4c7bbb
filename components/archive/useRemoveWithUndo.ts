import { useTranslation } from 'react-i18next';

import { useAddArchiveEntry, useRemoveArchiveEntry, type ArchiveEntry } from '@/lib/api/archive';

import { showErrorToast, showToast } from '../Toast';

/** Removes an archive entry and offers Undo. `removeEntry` never rejects: a failure is a toast. */
export function useRemoveWithUndo() {
  const { t } = useTranslation();
  const { mutateAsync: removeEntryById, isPending: isRemoving } = useRemoveArchiveEntry();
  const { mutateAsync: addEntry } = useAddArchiveEntry();

  const removeEntry = ({ id, trackingNo, label, addedAt }: ArchiveEntry): Promise<void> => {
    const undoAction = {
      label: t('common.undo'),
      onPress: () => void addEntry({ trackingNo, label, addedAt }).catch(showErrorToast),
    };
    return removeEntryById(id).then(
      () => showToast({ message: t('archive.removed'), action: undoAction }),
      showErrorToast,
    );
  };

  return { removeEntry, isRemoving };
}
