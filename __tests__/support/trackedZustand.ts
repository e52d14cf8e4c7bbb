import type { StateCreator, StoreApi } from 'zustand';

const zustand = jest.requireActual<typeof import('zustand')>('zustand');
const stores = new Set<StoreApi<unknown>>();

function createTrackedStore<State>(stateCreator: StateCreator<State>) {
  const store = zustand.create(stateCreator);
  stores.add(store as StoreApi<unknown>);
  return store;
}

/** The zustand module, with a `create` that remembers each store for `resetStores`. */
export const trackedZustand = {
  ...zustand,
  create: <State>(stateCreator?: StateCreator<State>) =>
    stateCreator ? createTrackedStore(stateCreator) : createTrackedStore,
};

export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
