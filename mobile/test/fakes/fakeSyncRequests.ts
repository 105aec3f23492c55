/** The request shapes and limits of the sync server, which rejects unknown fields. */
import * as v from 'valibot';

import { LANGUAGES } from '@/domain/journey';
import { earnedCoinSchema, runSchema, settingsSchema } from '@/stores/persistence/schemas';
import type { components } from '@/sync/apiTypes';
import type { SyncPosition } from '@/sync/syncServices';

export const PAGE_SIZE = 200;

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: components['schemas']['ErrorCode'],
    readonly details: { field?: string | null; position?: SyncPosition } = {},
  ) {
    super(code);
  }
}

const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const email = v.pipe(v.string(), v.trim(), v.toLowerCase(), v.email());
const accountVersion = { epoch: v.string(), generation: count };

export const codeRequestSchema = v.strictObject({ email, language: v.picklist(LANGUAGES) });

export const sessionRequestSchema = v.strictObject({
  deviceToken: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/i)),
  mailedCode: v.optional(v.strictObject({ email, code: v.string() })),
});

export const pullQuerySchema = v.strictObject({
  since: count,
  ...v.partial(v.object(accountVersion)).entries,
});

export const deleteQuerySchema = v.strictObject(accountVersion);

export const pushRequestSchema = v.pipe(
  v.strictObject({
    ...accountVersion,
    runs: v.array(
      v.strictObject({
        ...runSchema.entries,
        id: v.pipe(v.string(), v.uuid()),
        progressM: v.pipe(v.number(), v.minValue(0), v.maxValue(10_000_000)),
        startedAt: count,
        lastCreditedAt: count,
        completedAt: v.nullable(count),
        updatedAt: count,
        stateUpdatedAt: count,
      }),
    ),
    coins: v.array(v.strictObject({ ...earnedCoinSchema.entries, earnedAt: count })),
    settings: v.nullable(v.strictObject(settingsSchema.entries)),
  }),
  v.check(
    ({ runs, coins, settings }) => runs.length + coins.length + (settings ? 1 : 0) <= PAGE_SIZE,
  ),
);

export function parseRequest<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input);
  if (!result.success) {
    const field = v.getDotPath(result.issues[0])?.replace(/\.(\d+)/g, '[$1]');
    throw new Refusal(400, 'invalid_request', { field });
  }
  return result.output;
}
