import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ApiError } from '@/lib/api/errors';
import { playHaptic } from '@/lib/device/haptics';
import { clearDraft, ensureIdempotencyKey, getDraft, saveDraft } from '@/lib/drafts/draftStore';

import { showSubmitError } from '../form/showSubmitError';
import { findStepIndex, type Step } from './steps';
import { useDraftForm, type DraftFormOptions } from './useDraftForm';

type Options<Values extends FieldValues, Output, Name extends string> = DraftFormOptions<
  Values,
  Output
> & {
  /** The last one is the review. */
  steps: readonly [Step<Values, Name>, ...Step<Values, Name>[]];
};

/** One form filled in over several steps. `StepScreen` presents it. */
export function useStepFlow<Values extends FieldValues, Output, Name extends string>({
  steps,
  ...formOptions
}: Options<Values, Output, Name>) {
  const { draftName, schema, defaultValues } = formOptions;
  const form = useDraftForm(formOptions);
  const reviewIndex = steps.length - 1;

  const findInvalidStepIndex = () => {
    const issues = schema.safeParse(form.getValues()).error?.issues ?? [];
    const fieldPaths = issues.map(({ path }) => path.join('.'));
    return findStepIndex(steps, fieldPaths) ?? reviewIndex;
  };

  // A restored draft can have become invalid, such as by a date that has passed.
  const [stepIndex, setStepIndex] = useState(() =>
    Math.min(getDraft(draftName)?.stepIndex ?? 0, findInvalidStepIndex()),
  );
  const [isEditingFromReview, setIsEditingFromReview] = useState(false);
  const step = steps[stepIndex] ?? steps[0];

  function showStep(index: number, isEdit = false): void {
    Keyboard.dismiss();
    setStepIndex(index);
    setIsEditingFromReview(isEdit && index !== reviewIndex);
    saveDraft(draftName, getDraft(draftName)?.values ?? form.getValues(), index);
  }

  async function goForward(): Promise<void> {
    const isValid = await form.trigger(step.fields, { shouldFocus: true });
    if (!isValid) playHaptic('error');
    // An edit can make another step's value invalid, such as a customs field for a new country.
    else if (isEditingFromReview) showStep(findInvalidStepIndex(), true);
    else showStep(stepIndex + 1);
  }

  function goBack(): void {
    const canReturnToReview = isEditingFromReview && findInvalidStepIndex() === reviewIndex;
    showStep(canReturnToReview ? reviewIndex : Math.max(stepIndex - 1, 0));
  }

  function editStep(name: Name): void {
    const index = steps.findIndex((candidate) => candidate.name === name);
    showStep(index, true);
  }

  function startOver(): void {
    form.reset(defaultValues);
    showStep(0);
    clearDraft(draftName);
  }

  /** Validates every step, then calls `onValid`. An invalid step is opened instead. */
  function submit(onValid: (values: Output, idempotencyKey: string) => void): Promise<unknown> {
    return form.handleSubmit(
      (values) => onValid(values, ensureIdempotencyKey(draftName)),
      () => {
        playHaptic('error');
        showStep(findInvalidStepIndex(), true);
      },
    )();
  }

  /** Opens the step whose field the server refused. Any other failure becomes a toast. */
  function showServerError(error: unknown): void {
    const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
    const fieldPaths = fieldErrors.map(({ field }) => field);
    showStep(findStepIndex(steps, fieldPaths) ?? stepIndex, true);
    showSubmitError(form, error);
  }

  return {
    form,
    draftName,
    step,
    stepIndex,
    stepCount: steps.length,
    isEditingFromReview,
    goForward,
    goBack,
    editStep,
    startOver,
    submit,
    showServerError,
  };
}

export type StepFlow<Values extends FieldValues, Output, Name extends string> = ReturnType<
  typeof useStepFlow<Values, Output, Name>
>;
