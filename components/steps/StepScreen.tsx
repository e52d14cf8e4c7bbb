import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getDraft } from '@/lib/drafts/draftStore';
import { useIsShortScreen } from '@/theme';

import { Button, type ButtonProps } from '../Button';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { ScreenScrollView } from '../ScreenScrollView';
import { Row } from '../Stack';
import { Text } from '../Text';
import { showToast } from '../Toast';
import { StartOverButton } from './StartOverButton';
import { StepProgress } from './StepProgress';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import type { StepFlow } from './useStepFlow';

/** The header and Android's back button dispatch the first, the iOS swipe the second. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

type Props<Values extends FieldValues, Output, Name extends string> = {
  flow: StepFlow<Values, Output, Name>;
  title: string;
  contentByStep: Record<Name, ReactNode>;
  /** The review's primary button. */
  submitButton: Pick<ButtonProps, 'label' | 'icon' | 'isLoading' | 'disabled'>;
  onSubmit: (values: Output, idempotencyKey: string) => void;
};

export function StepScreen<Values extends FieldValues, Output, Name extends string>({
  flow,
  title,
  contentByStep,
  submitButton,
  onSubmit,
}: Props<Values, Output, Name>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { step, stepIndex, stepCount, isEditingFromReview } = flow;
  const isReview = stepIndex === stepCount - 1;
  // The header then asks the step's question and is the only way back, leaving room for the form.
  const isCompact = useIsShortScreen();
  const { recordTap, isSecondTap } = useDoubleTapGuard();

  usePreventRemove(stepIndex > 0 || isEditingFromReview, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) flow.goBack();
    else navigation.dispatch(action);
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(step.title);
  }, [step.title]);

  const closeFlow = () => {
    if (getDraft(flow.draftName)) showToast({ message: t('steps.draftSaved'), kind: 'info' });
    navigation.dispatch(StackActions.popToTop());
  };

  const goForward = () => {
    if (isSecondTap()) return;
    recordTap();
    void flow.goForward();
  };

  const submit = () => {
    if (!isSecondTap()) void flow.submit(onSubmit);
  };

  const footer = (
    <Row gap="sm" align="stretch">
      {stepIndex > 0 && !isEditingFromReview && !isCompact && (
        <Button variant="secondary" label={t('common.back')} onPress={flow.goBack} />
      )}
      {isReview ? (
        <Button fill requiresConnection {...submitButton} onPress={submit} />
      ) : (
        <Button
          fill
          label={t(isEditingFromReview ? 'steps.backToReview' : 'common.continue')}
          onPress={goForward}
        />
      )}
    </Row>
  );

  return (
    <Screen
      title={isCompact ? step.title : title}
      isScrollable={false}
      actions={<IconButton icon="close" label={t('steps.close')} onPress={closeFlow} />}
      toolbar={<StepProgress stepIndex={stepIndex} stepCount={stepCount} isCompact={isCompact} />}
      footer={footer}
    >
      {/* The key starts each step scrolled to the top. */}
      <ScreenScrollView key={step.name}>
        {!isCompact && (
          <Text role="heading" variant="subtitle">
            {step.title}
          </Text>
        )}
        {contentByStep[step.name]}
        <StartOverButton draftName={flow.draftName} onConfirm={flow.startOver} />
      </ScreenScrollView>
    </Screen>
  );
}
