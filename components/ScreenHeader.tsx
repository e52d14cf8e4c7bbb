import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_PINNED_FONT_SCALE, sizes } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

type Props = { title: string; actions?: ReactNode };

export function TabHeader({ title, actions }: Props) {
  return (
    <Row gap="sm" style={styles.header}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </Row>
  );
}

export function StackHeader({ title, actions }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <Text
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <Row gap="sm" justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
  actions: { minWidth: sizes.touchTarget },
});
