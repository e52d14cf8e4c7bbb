import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Decoration } from '@/components/Decoration';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { playHaptic } from '@/lib/device/haptics';
import { createThemedStyles, space, useIsLargeText } from '@/theme';

import { OccasionIllustration } from '../illustrations/OccasionIllustration';
import { OCCASIONS, type StepProps } from './composerForm';

export function OccasionStep({ form }: StepProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { field } = useController({ control: form.control, name: 'occasion' });

  return (
    <Column role="radiogroup" aria-label={t('telegrams.occasion')} gap="md">
      {OCCASIONS.map((occasion) => {
        const isSelected = occasion === field.value;
        return (
          <Card
            key={occasion}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              field.onChange(occasion);
            }}
            style={[styles.option, isLargeText && styles.textOnly, isSelected && styles.selected]}
          >
            <Decoration>
              <OccasionIllustration occasion={occasion} size={80} />
            </Decoration>
            <Column fill gap="xxs">
              <Text variant="bodyStrong">{t(`telegrams.occasions.${occasion}.name`)}</Text>
              <Text variant="caption" color="textSecondary">
                {t(`telegrams.occasions.${occasion}.examples`)}
              </Text>
            </Column>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'brand' : 'textSecondary'}
            />
          </Card>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  textOnly: { paddingVertical: space.md, paddingLeft: space.lg },
  selected: { borderColor: colors.brand },
}));
