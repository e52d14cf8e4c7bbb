import { useTranslation } from 'react-i18next';

import { MenuGroup, MenuItem } from '@/components/MenuGroup';
import { Section } from '@/components/Section';
import { LEGAL_DOCUMENT_NAMES, useOpenLegalDocument } from '@/lib/legal/useOpenLegalDocument';

const iconByDocument = {
  terms: 'document-text-outline',
  privacy: 'shield-checkmark-outline',
  'distance-sales': 'receipt-outline',
} as const;

export function LegalSection() {
  const { t } = useTranslation();
  const openLegalDocument = useOpenLegalDocument();
  return (
    <Section title={t('settings.legal')}>
      <MenuGroup>
        {LEGAL_DOCUMENT_NAMES.map((name) => (
          <MenuItem
            key={name}
            icon={iconByDocument[name]}
            tone="neutral"
            trailingIcon="open-outline"
            label={t(`auth.legalDocuments.${name}`)}
            onPress={() => openLegalDocument(name)}
          />
        ))}
      </MenuGroup>
    </Section>
  );
}
