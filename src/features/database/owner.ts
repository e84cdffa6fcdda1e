import { create } from 'zustand';

export interface Claimant {
  /** The database is this instance's to open. `hasWaited` if it stood by while another tab was in use. */
  onOwn(hasWaited: boolean): void;
  /** Another tab wants it. Resolves once everything is saved and the database is closed. */
  onYield(): Promise<void>;
}

/** Whether another browser tab has the database, and this one has not asked for it. */
export const useOwner = create(() => ({ isElsewhere: false }));
