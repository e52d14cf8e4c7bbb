import type { FieldPath, FieldValues } from 'react-hook-form';

export type Step<Values extends FieldValues, Name extends string> = {
  name: Name;
  title: string;
  /** What Continue validates. The path of an object covers everything inside it. */
  fields: FieldPath<Values>[];
};

/** The index of the first step that owns one of `fieldPaths`, or `undefined` if none does. */
export function findStepIndex(
  steps: readonly { fields: string[] }[],
  fieldPaths: string[],
): number | undefined {
  const stepIndex = steps.findIndex(({ fields }) =>
    fields.some((field) => fieldPaths.some((path) => `${path}.`.startsWith(`${field}.`))),
  );
  return stepIndex === -1 ? undefined : stepIndex;
}
