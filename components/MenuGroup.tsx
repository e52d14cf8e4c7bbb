import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, space, type Tone } from '@/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Separator } from './Separator';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card of `MenuItem`s with a line between them. */
export function MenuGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

type MenuItemProps = {
  icon: IconName;
  label: string;
  description?: string;
  tone?: Tone;
  trailingIcon?: IconName;
  accessibilityHint?: string;
  onPress: () => void;
};

export function MenuItem({
  icon,
  label,
  description,
  tone,
  trailingIcon = 'chevron-forward',
  accessibilityHint,
  onPress,
}: MenuItemProps) {
  return (
    <Touchable accessibilityHint={accessibilityHint} onPress={() => onPress()} style={styles.item}>
      <IconTile icon={icon} tone={tone} />
      <Column fill gap="xxs">
        <Text variant="smallStrong" color={tone === 'error' ? 'error' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Column>
      <Icon name={trailingIcon} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 6 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.control,
    paddingVertical: 10,
  },
});
