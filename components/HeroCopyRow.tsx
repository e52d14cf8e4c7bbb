import { copyText } from './copyText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

type Props = { label: string; value: string; copyLabel: string };

/** A labelled number with a copy button, for use inside a `HeroCard`. */
export function HeroCopyRow({ label, value, copyLabel }: Props) {
  return (
    <Row gap="sm">
      <Column accessible fill>
        <Text variant="caption" color="onHeroSecondary">
          {label}
        </Text>
        <Text isUnbreakable variant="bodyStrong" color="onHero">
          {value}
        </Text>
      </Column>
      <IconButton
        icon="copy-outline"
        variant="onHero"
        label={copyLabel}
        onPress={() => copyText(value)}
      />
    </Row>
  );
}
