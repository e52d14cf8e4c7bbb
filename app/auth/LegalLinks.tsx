import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Row } from '@/components/Stack';
import { useOpenLegalDocument } from '@/lib/legal/useOpenLegalDocument';

/** The documents that a new member agrees to. */
export function LegalLinks() {
  const { t } = useTranslation();
  const openLegalDocument = useOpenLegalDocument();
  return (
    <Row wrap justify="center">
      {(['terms', 'privacy'] as const).map((name) => (
        <Button
          key={name}
          variant="text"
          size="small"
          label={t(`auth.legalDocuments.${name}`)}
          onPress={() => openLegalDocument(name)}
        />
      ))}
    </Row>
  );
}
