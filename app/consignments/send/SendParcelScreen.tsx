import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Screen } from '@/components/Screen';
import { useConsignments, usePickupOptions } from '@/lib/api/consignments';
import { useProvinces } from '@/lib/api/postalCodes';
import { useSavedRecipients } from '@/lib/api/savedItems';
import { useHasSettled } from '@/lib/api/useHasSettled';
import { useMember } from '@/lib/auth/authStore';
import { getDraft } from '@/lib/drafts/draftStore';

import { FormSkeleton } from './FormSkeleton';
import { createDefaultValues } from './initialValues';
import { PrefillPrompt } from './PrefillPrompt';
import { SendParcelFlow } from './SendParcelFlow';

/** Settles the form's first values, which it reads once, when it mounts. */
export function SendParcelScreen({ route, navigation }: ScreenProps<'SendParcel'>) {
  const { t } = useTranslation();
  const member = useMember();
  const prefill = route.params?.prefill;
  const [hasInitialDraft] = useState(() => getDraft('consignment') !== undefined);
  // The last consignment only suggests an address, so the form also opens if it fails to load.
  const consignmentsQuery = useConsignments();
  const hasSettled = useHasSettled(consignmentsQuery);
  // The steps need these; starting them here saves a second round of requests.
  useProvinces();
  usePickupOptions();
  useSavedRecipients();

  const defaultValues =
    member && (hasInitialDraft || hasSettled)
      ? createDefaultValues(member, consignmentsQuery.data?.[0]?.sender)
      : undefined;

  if (defaultValues && !prefill) return <SendParcelFlow defaultValues={defaultValues} />;
  return (
    <Screen title={t('consignments.sendTitle')}>
      <FormSkeleton />
      {defaultValues && prefill && (
        <PrefillPrompt
          prefill={prefill}
          defaultValues={defaultValues}
          onDone={() => navigation.setParams({ prefill: undefined })}
        />
      )}
    </Screen>
  );
}
