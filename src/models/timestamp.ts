import * as v from 'valibot';

/** An ISO 8601 instant, as `Date.prototype.toISOString` writes it. */
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
