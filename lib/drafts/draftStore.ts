import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type DraftName = 'telegram' | 'consignment' | 'checkout';

type Draft = {
  /** The form's values as typed, valid or not. */
  values: object;
  stepIndex: number;
  /** Created on the first submit of these `values`. */
  idempotencyKey?: string;
  /** The purchase that submitting these `values` created. */
  purchaseId?: string;
  /** The purchase that earlier values created, which the next submit replaces. */
  outdatedPurchaseId?: string;
};

type DraftState = Partial<Record<DraftName, Draft>>;

/** The unfinished input of each stepped form. */
export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({}), {
    name: 'drafts',
    storage: createJSONStorage(() => AsyncStorage),
    // Loaded behind the splash screen, because a form reads its draft once, when it mounts.
    skipHydration: true,
  }),
);

export function getDraft(name: DraftName): Draft | undefined {
  return useDraftStore.getState()[name];
}

export function useHasDraft(name: DraftName): boolean {
  return useDraftStore((state) => state[name] !== undefined);
}

/** The purchase that the draft created last, also if it was edited since. */
export function getLatestPurchaseId(name: DraftName): string | undefined {
  const draft = getDraft(name);
  return draft?.purchaseId ?? draft?.outdatedPurchaseId;
}

/** Different `values` are a different request, so they drop the key and the purchase. */
export function saveDraft(name: DraftName, values: object, stepIndex = 0): void {
  const previous = getDraft(name);
  const isUnchanged = JSON.stringify(previous?.values) === JSON.stringify(values);
  const keptFields = isUnchanged ? previous : { outdatedPurchaseId: getLatestPurchaseId(name) };
  useDraftStore.setState({ [name]: { ...keptFields, values, stepIndex } });
}

function updateDraft(name: DraftName, changes: Partial<Draft>): void {
  const draft = getDraft(name);
  if (draft) useDraftStore.setState({ [name]: { ...draft, ...changes } });
}

/** The same key for every submit of an unchanged draft, also after a restart. */
export function ensureIdempotencyKey(name: DraftName): string {
  const idempotencyKey = getDraft(name)?.idempotencyKey ?? randomUUID();
  updateDraft(name, { idempotencyKey });
  return idempotencyKey;
}

/** Makes the next submit a new request, for when the previous purchase can no longer be paid. */
export function resetIdempotencyKey(name: DraftName): void {
  updateDraft(name, { idempotencyKey: undefined });
}

export function setDraftPurchase(name: DraftName, purchaseId: string): void {
  updateDraft(name, { purchaseId });
}

/** Keeps a draft that did not create `purchaseId`, as when an older purchase is paid. */
export function clearDraftOfPurchase(name: DraftName, purchaseId: string): void {
  if (getDraft(name)?.purchaseId === purchaseId) clearDraft(name);
}

export function clearDraft(name: DraftName): void {
  useDraftStore.setState({ [name]: undefined });
}

export function clearDrafts(): void {
  useDraftStore.setState({}, true);
}
