import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/database';
import type { Batch } from '../batch';
import type { Rejection } from '../rejection';

export type RuleServices = Pick<
  ServerContext,
  'jobQueue' | 'mediaDirectory' | 'accountLogDirectory'
>;

export interface RuleContext extends RuleServices {
  transaction: Transaction;
  batch: Batch;
  receivedAt: string;
  /** True when the push repeats mutations that a restore may have undone. */
  hasReplays: boolean;
}

/** What is particular to creating rows in one table. It lasts for one push. */
export interface CreateRule<Row> {
  /**
   * Returns `row` with the fields that the server stamps, or the reason to refuse it. It may stamp
   * `row` in place: V8 gives each extended copy its own shape, which takes twice as long to encode.
   */
  acceptRow(row: Row): Row | Rejection;
  /** Runs in the push's transaction, once the rows are written. */
  finish?(): Promise<void>;
}

/** Reads what the rule needs to judge `newRows`, so that `acceptRow` makes no query. */
export type LoadCreateRule<Row> = (
  context: RuleContext,
  newRows: Row[],
) => CreateRule<Row> | Promise<CreateRule<Row>>;
