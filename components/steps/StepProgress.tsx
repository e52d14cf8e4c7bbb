import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import StepIndicator from 'react-native-step-indicator';

import { useColors } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';

type Props = {
  stepIndex: number;
  stepCount: number;
  /** Draws small dots without numbers. */
  isCompact: boolean;
};

/** The library has no accessibility properties, so this wrapper announces the position for it. */
export function StepProgress({ stepIndex, stepCount, isCompact }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const customStyles = {
    stepIndicatorSize: isCompact ? 10 : 26,
    currentStepIndicatorSize: isCompact ? 14 : 32,
    separatorStrokeWidth: 2,
    currentStepStrokeWidth: 2,
    stepStrokeCurrentColor: colors.brand,
    separatorFinishedColor: colors.brand,
    separatorUnFinishedColor: colors.border,
    stepIndicatorFinishedColor: colors.brand,
    stepIndicatorUnFinishedColor: colors.border,
    stepIndicatorCurrentColor: colors.surface,
  };

  const renderMarker = ({ position }: { position: number }) =>
    position < stepIndex ? (
      <Icon name="checkmark" size={16} color="onBrand" />
    ) : (
      <Text
        variant="captionStrong"
        color={position === stepIndex ? 'brand' : 'textSecondary'}
        maxFontSizeMultiplier={1.2}
      >
        {position + 1}
      </Text>
    );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('steps.progress', { stepNumber: stepIndex + 1, stepCount })}
    >
      {/* TalkBack would otherwise stop at each of the library's touchable markers. */}
      <View importantForAccessibility="no-hide-descendants">
        <StepIndicator
          currentPosition={stepIndex}
          stepCount={stepCount}
          customStyles={customStyles}
          renderStepIndicator={isCompact ? () => null : renderMarker}
        />
      </View>
    </View>
  );
}
