import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that reads and writes the protocol's ISO strings. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
