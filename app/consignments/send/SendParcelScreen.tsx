import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Screen } from '@/components/Screen';
import { DetailSkeleton } from '@/components/Skeleton';
import { useConsignments, usePickupOptions } from '@/lib/api/consignments';
import { useProvinces } from '@/lib/api/postalCodes';
import { useHasSettled } from '@/lib/api/useHasSettled';
import { useMember } from '@/lib/auth/authStore';
import { getDraft, saveDraft } from '@/lib/drafts/draftStore';

import { applyPrefill, createDefaultValues } from './initialValues';
import { SendParcelFlow } from './SendParcelFlow';

/** Settles the form's first values, which it reads once, when it mounts. */
export function SendParcelScreen({ route, navigation }: ScreenProps<'SendParcel'>) {
  const { t } = useTranslation();
  const member = useMember();
  const prefill = route.params?.prefill;
  // The last consignment only suggests an address, so the form also opens if it fails to load.
  const consignmentsQuery = useConsignments();
  // The steps need these; starting them here saves a second round of requests.
  useProvinces();
  usePickupOptions();
  const hasSettled = useHasSettled(consignmentsQuery);
  const defaultValues =
    member && hasSettled
      ? createDefaultValues(member, consignmentsQuery.data?.[0]?.sender)
      : undefined;

  const movePrefillToDraft = useEffectEvent(() => {
    if (!prefill || !defaultValues) return;
    const values = { ...defaultValues, ...getDraft('consignment')?.values };
    saveDraft('consignment', applyPrefill(values, prefill));
    navigation.setParams({ prefill: undefined });
  });
  const canApplyPrefill = Boolean(prefill && defaultValues);
  useEffect(() => {
    if (canApplyPrefill) movePrefillToDraft();
  }, [canApplyPrefill]);

  if (defaultValues && !prefill) return <SendParcelFlow defaultValues={defaultValues} />;
  return (
    <Screen title={t('consignments.sendTitle')}>
      <DetailSkeleton />
    </Screen>
  );
}
