import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';
import type { Scope } from '@/lib/address/address';

const SCOPES = ['domestic', 'international'] as const;

export function ScopeControl(props: { value: Scope; onChange: (scope: Scope) => void }) {
  const { t } = useTranslation();
  const options = SCOPES.map((value) => ({ value, label: t(`fees.scopes.${value}`) }));
  return <SegmentedControl label={t('fees.scope')} options={options} {...props} />;
}
