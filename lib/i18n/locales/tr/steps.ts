import type { steps as english } from '../en/steps';

export const steps: typeof english = {};
