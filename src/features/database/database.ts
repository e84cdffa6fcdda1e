export type SqlValue = string | number | null;

export interface Sql {
  run(statement: string, values?: readonly SqlValue[]): Promise<void>;
  all<Row>(statement: string, values?: readonly SqlValue[]): Promise<Row[]>;
}

/** Calls run one after another. Inside a transaction, use only the `Sql` that it passes. */
export interface Database extends Sql {
  /** Work that fails a valibot check on what it read has found damage, and the file is set aside. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}
