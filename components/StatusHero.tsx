import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from './HeroCard';
import { HeroCopyRow } from './HeroCopyRow';
import { Separator } from './Separator';
import { Column } from './Stack';
import { Text } from './Text';

type Props = {
  title: string;
  explanation: string;
  reference: string;
  referenceLabel?: string;
  copyLabel?: string;
  children?: ReactNode;
};

/** The status of a purchase, above its reference. */
export function StatusHero({
  title,
  explanation,
  reference,
  referenceLabel,
  copyLabel,
  children,
}: Props) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Column gap="xxs">
        <Text role="heading" aria-live="polite" variant="title" color="onHero">
          {title}
        </Text>
        <Text variant="small" color="onHero">
          {explanation}
        </Text>
      </Column>
      <Separator color="heroOverlay" />
      <HeroCopyRow
        label={referenceLabel ?? t('common.reference')}
        value={reference}
        copyLabel={copyLabel ?? t('common.copyReference')}
      />
      {children}
    </HeroCard>
  );
}
