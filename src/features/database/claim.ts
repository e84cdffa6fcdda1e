import type { Claimant } from './owner';

/** A phone runs one instance of the app, which always owns the database. */
export function claimDatabase({ onOwn }: Claimant): void {
  onOwn(false);
}

export function askForDatabase(): void {}
