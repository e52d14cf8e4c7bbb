import { create } from 'zustand';

/** The debounced search. Outside the screen's state, so that it re-renders the list and not the map. */
export const usePointSearchStore = create(() => ({ searchText: '' }));
