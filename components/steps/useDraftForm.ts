import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { getDraft, saveDraft, type DraftName } from '@/lib/drafts/draftStore';

export type DraftFormOptions<Values extends FieldValues, Output> = {
  draftName: DraftName;
  schema: z.ZodType<Output, Values>;
  /** The values of a new draft. */
  defaultValues: Values & DefaultValues<Values>;
  /** Replace the draft's values whenever the form opens. */
  overrides?: Partial<Values>;
};

/** A form that starts from its draft and saves every change to it, without re-rendering. */
export function useDraftForm<Values extends FieldValues, Output>({
  draftName,
  schema,
  defaultValues,
  overrides,
}: DraftFormOptions<Values, Output>) {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: { ...defaultValues, ...getDraft(draftName)?.values, ...overrides },
  });

  useEffect(() => {
    let previousJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ values, name }) {
        const json = JSON.stringify(values);
        if (json === previousJson) return;
        previousJson = json;
        saveDraft(draftName, JSON.parse(json) as Values, getDraft(draftName)?.stepIndex);
        // react-hook-form revalidates on change only after a submit, and Continue is not one.
        const field = name as FieldPath<Values> | undefined;
        if (field && form.getFieldState(field).invalid) void form.trigger(field);
      },
    });
  }, [form, draftName]);

  return form;
}
