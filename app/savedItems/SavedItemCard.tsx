import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Stack';
import { showErrorToast, showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useIsOnline } from '@/lib/connectivity/connectivityStore';
import { space } from '@/theme';

type Props = {
  icon: IconName;
  name: string;
  onEdit: () => void;
  onDelete: () => Promise<unknown>;
  /** Saves the deleted item again, for Undo. */
  onRestore: () => Promise<unknown>;
  children: ReactNode;
};

export function SavedItemCard({ icon, name, onEdit, onDelete, onRestore, children }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isDeleting, setIsDeleting] = useState(false);

  const offerUndo = () =>
    showToast({
      message: t('savedItems.deleted'),
      action: { label: t('common.undo'), onPress: () => void onRestore().catch(showErrorToast) },
    });
  const deleteItem = () => {
    setIsDeleting(true);
    void onDelete()
      .then(offerUndo, showErrorToast)
      .finally(() => setIsDeleting(false));
  };

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint={t('common.edit')}
        onPress={() => onEdit()}
        style={styles.content}
      >
        <IconTile icon={icon} />
        <Column fill gap="xxs">
          {children}
        </Column>
      </Touchable>
      <IconButton
        icon="trash-outline"
        variant="plain"
        label={t('savedItems.deleteItem', { name })}
        disabled={!isOnline || isDeleting}
        onPress={deleteItem}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingRight: space.sm },
  content: { flex: 1, flexDirection: 'row', gap: space.md },
});
