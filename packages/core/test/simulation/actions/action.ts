import fc from 'fast-check';

import { PHONE_COUNT } from '../world';

/**
 * Defines a step of a schedule. `parameters` maps names to fast-check arbitraries, and
 * `run(world, phone, values)` acts with one phone, which then syncs if it can.
 */
export function defineAction(name, weight, parameters, run) {
  const arbitrary = fc
    .record({ phoneIndex: fc.nat(PHONE_COUNT - 1), ...parameters })
    .map((values) => ({
      ...values,
      run: (world, phone) => run(world, phone, values),
      [fc.toStringMethod]: () => `${name}(${JSON.stringify(values)})`,
    }));
  return { name, weight, arbitrary };
}

/** Small, so that phones often choose the same row. */
export const rowIndex = fc.nat(2);

/** Returns one of the model's `rows` that the phone has in `table`, or undefined. */
export async function chooseRow(phone, table, rows, index) {
  const localRows = await phone.store.read((db) => db.select({ id: table.id }).from(table));
  const candidates = [...rows.values()].filter((row) => localRows.some(({ id }) => id === row.id));
  return candidates[index % candidates.length];
}

/** Defines an action on one row of `model[rowsName]`. It does nothing if the phone has none. */
export function defineRowAction(name, weight, table, rowsName, run) {
  return defineAction(name, weight, { index: rowIndex }, async ({ model }, phone, { index }) => {
    const row = await chooseRow(phone, table, model[rowsName], index);
    if (row) await run(model, phone, row);
  });
}
