import { CommonActions, StackActions } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { renderScreen } from '@/__tests__/support';
import { pressButton } from '@/__tests__/support/forms';
import { setUpShortScreen } from '@/__tests__/support/shortScreen';
import { pressStepButton } from '@/__tests__/support/steps';
import { FormTextField } from '@/components/form/FormTextField';
import { ReviewSection } from '@/components/steps/ReviewSection';
import { StepScreen } from '@/components/steps/StepScreen';
import { useStepFlow } from '@/components/steps/useStepFlow';
import { endSession } from '@/lib/auth/session';
import { getDraft, saveDraft } from '@/lib/drafts/draftStore';

const REVIEW_INDEX = 2;
const VALID_VALUES = { name: 'Elif', city: 'İzmir' };
const schema = z.object({
  name: z.string().min(1, 'Enter a name'),
  city: z.string().min(1, 'Enter a city'),
});
const onSubmit = jest.fn();
const onRender = jest.fn();

function ExampleScreen() {
  onRender();
  const flow = useStepFlow({
    draftName: 'telegram',
    schema,
    defaultValues: { name: '', city: '' },
    steps: [
      { name: 'name', title: 'Name step', fields: ['name'] },
      { name: 'city', title: 'City step', fields: ['city'] },
      { name: 'review', title: 'Review step', fields: [] },
    ],
  });
  return (
    <StepScreen
      flow={flow}
      title="Example"
      contentByStep={{
        name: <FormTextField control={flow.form.control} name="name" label="Name" />,
        city: <FormTextField control={flow.form.control} name="city" label="City" />,
        review: <ReviewSection title="Name" value="Elif" onEdit={() => flow.editStep('name')} />,
      }}
      submitButton={{ label: 'Send' }}
      onSubmit={onSubmit}
    />
  );
}

const typeText = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

function renderReview() {
  saveDraft('telegram', VALID_VALUES, REVIEW_INDEX);
  return renderScreen(ExampleScreen);
}

async function submitAndGetKey(): Promise<string> {
  await pressButton('Send');
  return onSubmit.mock.lastCall[1];
}

describe('validation', () => {
  it('stays on a step that is invalid', async () => {
    await renderScreen(ExampleScreen);
    await pressStepButton('Continue');
    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });

  it('removes the error once the value is corrected', async () => {
    await renderScreen(ExampleScreen);
    await pressStepButton('Continue');
    await typeText('Name', 'Elif');
    await waitFor(() => expect(screen.queryByText('Enter a name')).toBeNull());
  });

  it('continues without flagging a later step', async () => {
    await renderScreen(ExampleScreen);
    await typeText('Name', 'Elif');
    await pressStepButton('Continue');
    expect(await screen.findByRole('progressbar', { name: 'Step 2 of 3' })).toBeOnTheScreen();
    expect(screen.queryByText('Enter a city')).toBeNull();
  });

  it('does not re-render the screen while typing', async () => {
    await renderScreen(ExampleScreen);
    onRender.mockClear();
    await typeText('Name', 'Elif');
    expect(onRender).not.toHaveBeenCalled();
  });
});

describe('tapping twice', () => {
  it.each([
    [100, 'Step 2 of 3'],
    [400, 'Step 3 of 3'],
  ])('%i ms apart opens %s', async (intervalMs, expectedStep) => {
    saveDraft('telegram', VALID_VALUES);
    await renderScreen(ExampleScreen);
    const clock = jest.spyOn(performance, 'now').mockReturnValue(0);

    await pressButton('Continue');
    clock.mockReturnValue(intervalMs);
    await pressButton('Continue');
    clock.mockRestore();

    expect(screen.getByRole('progressbar', { name: expectedStep })).toBeOnTheScreen();
  });
});

describe('going back', () => {
  it.each([
    ['the back button', CommonActions.goBack()],
    ['the iOS swipe', StackActions.pop()],
  ])('opens the previous step with its value on %s', async (_name, action) => {
    const { navigation } = await renderReview();
    await act(async () => navigation.dispatch(action));
    expect(screen.getByLabelText('City')).toHaveDisplayValue('İzmir');
  });

  it('leaves the screen from the first step', async () => {
    const { getCurrentRoute } = await renderScreen(ExampleScreen);
    await pressButton('Back');
    expect(getCurrentRoute().name).toBe('Previous');
  });

  it('closes from any step and keeps the draft', async () => {
    const { getCurrentRoute } = await renderReview();
    await pressButton('Close and keep the draft');
    expect(getCurrentRoute().name).toBe('Previous');
    expect(getDraft('telegram')?.values).toEqual(VALID_VALUES);
  });

  it('returns straight to the review after an edit', async () => {
    await renderReview();
    await pressButton('Edit: Name');
    await pressStepButton('Back to review');
    expect(await screen.findByText('Review step')).toBeOnTheScreen();
  });
});

describe('on a short screen', () => {
  setUpShortScreen();

  it('has the step’s title as its only heading', async () => {
    await renderScreen(ExampleScreen);
    expect(screen.getByRole('heading')).toHaveTextContent('Name step');
  });

  it('goes back a step with the header’s button', async () => {
    await renderReview();
    await pressButton('Back');
    expect(screen.getByLabelText('City')).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  it('resumes at the first step that is no longer valid', async () => {
    saveDraft('telegram', { name: 'Elif', city: '' }, REVIEW_INDEX);
    await renderScreen(ExampleScreen);
    expect(screen.getByText('City step')).toBeOnTheScreen();
  });

  it('is deleted by Start over after a confirmation', async () => {
    await renderReview();
    await pressButton('Start over');
    await pressButton('Delete draft');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
    expect(getDraft('telegram')).toBeUndefined();
  });

  it('is deleted on sign-out', async () => {
    const { services, queryClient } = await renderReview();
    await act(() => endSession({ services, queryClient }));
    expect(getDraft('telegram')).toBeUndefined();
  });
});

describe('the idempotency key', () => {
  it('stays the same while the values do', async () => {
    await renderReview();
    const firstKey = await submitAndGetKey();
    await pressButton('Edit: Name');
    await pressStepButton('Back to review');
    expect(await submitAndGetKey()).toBe(firstKey);
    expect(onSubmit).toHaveBeenCalledTimes(2);
  });

  it('is replaced when a value changes', async () => {
    await renderReview();
    const firstKey = await submitAndGetKey();
    await pressButton('Edit: Name');
    await typeText('Name', 'Can');
    await pressStepButton('Back to review');
    expect(await submitAndGetKey()).not.toBe(firstKey);
  });
});
