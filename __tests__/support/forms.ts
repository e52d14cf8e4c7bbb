import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

/** Replaces the text of each field, by label. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  }
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Chooses in an open picker or a segmented control. */
export async function chooseOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}
