import { create } from 'zustand';

/** Outside the screen's state, so that a keystroke does not re-render the map and its markers. */
export const usePointSearchStore = create(() => ({ searchText: '' }));
