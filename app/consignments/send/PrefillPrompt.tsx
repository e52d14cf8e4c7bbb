import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { getDraft, saveDraft } from '@/lib/drafts/draftStore';

import type { SendParcelPrefill } from '../routes';
import type { ConsignmentValues } from './consignmentForm';
import { applyPrefill, overwritesInput } from './initialValues';

type Props = {
  prefill: SendParcelPrefill;
  defaultValues: ConsignmentValues;
  onDone: () => void;
};

/** Moves the fee calculator's values into the draft, asking first if they replace any input. */
export function PrefillPrompt({ prefill, defaultValues, onDone }: Props) {
  const { t } = useTranslation();
  const [draft] = useState(() => getDraft('consignment'));
  const draftValues = { ...defaultValues, ...draft?.values };
  const prefilledValues = applyPrefill(draftValues, prefill);
  const needsConfirmation = draft !== undefined && overwritesInput(draftValues, prefilledValues);

  const savePrefill = () => {
    saveDraft('consignment', prefilledValues);
    onDone();
  };

  const saveWithoutPrompt = useEffectEvent(savePrefill);
  useEffect(() => {
    if (!needsConfirmation) saveWithoutPrompt();
  }, [needsConfirmation]);

  return (
    <ConfirmSheet
      isOpen={needsConfirmation}
      onClose={onDone}
      title={t('consignments.prefill.title')}
      message={t('consignments.prefill.message')}
      confirmLabel={t('consignments.prefill.confirm')}
      cancelLabel={t('consignments.prefill.keep')}
      onConfirm={savePrefill}
    />
  );
}
