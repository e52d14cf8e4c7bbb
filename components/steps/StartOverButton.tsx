import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useHasDraft, type DraftName } from '@/lib/drafts/draftStore';

import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';

type Props = { draftName: DraftName; onConfirm: () => void };

/** Appears once there is a draft to discard. */
export function StartOverButton({ draftName, onConfirm }: Props) {
  const { t } = useTranslation();
  const hasDraft = useHasDraft(draftName);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!hasDraft) return null;

  return (
    <>
      <Button
        variant="text"
        size="small"
        icon="refresh"
        label={t('steps.startOver')}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('steps.startOverTitle')}
        message={t('steps.startOverMessage')}
        confirmLabel={t('steps.discardDraft')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={() => {
          setIsConfirming(false);
          onConfirm();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginTop: 'auto' },
});
