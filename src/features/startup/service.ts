import type { Database } from '@/features/database/database';

/** A feature's part in the app's life. Every step is optional, and one that throws stops no other service. */
export interface Service {
  /** Once, after preferences are loaded and before the first screen. Also on a start in the background. */
  launch?(): void | Promise<void>;
  /** This instance now owns the database. */
  attach?(database: Database): void | Promise<void>;
  /** The app is in the foreground, and not open in another tab. */
  resume?(): void | Promise<void>;
  pause?(): void | Promise<void>;
  /** Save what is pending: after `pause`, and after a background refresh. */
  flush?(): void | Promise<void>;
  /** The database is about to close. Follows `pause` and `flush`. */
  detach?(): void | Promise<void>;
}
