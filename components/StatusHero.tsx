import { useTranslation } from 'react-i18next';

import { copyText } from './copyText';
import { HeroCard } from './HeroCard';
import { IconButton } from './IconButton';
import { Separator } from './Separator';
import { Column, Row } from './Stack';
import { Text } from './Text';

type Props = { title: string; explanation: string; reference: string };

/** The status of a telegram or a consignment, above its reference. */
export function StatusHero({ title, explanation, reference }: Props) {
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
      <Row gap="sm">
        <Column fill>
          <Text variant="caption" color="onHeroSecondary">
            {t('common.reference')}
          </Text>
          <Text variant="bodyStrong" color="onHero">
            {reference}
          </Text>
        </Column>
        <IconButton
          icon="copy-outline"
          variant="onHero"
          label={t('common.copyReference')}
          onPress={() => copyText(reference)}
        />
      </Row>
    </HeroCard>
  );
}
