import type { AxiosResponse } from 'axios';
import * as v from 'valibot';

import { positionSchema } from '@/stores/persistence/schemas';

import type { components } from './apiTypes';
import type { SyncPosition } from './syncServices';

type ErrorBody = components['schemas']['ErrorBody'];

const errorBodySchema = v.object({
  code: v.string(),
  message: v.string(),
  field: v.nullable(v.string()),
  position: v.nullable(positionSchema),
});

/** A refusal by the sync server. Any other error means that the server was not reached. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorBody['code'];
  readonly field: string | null;
  readonly position: SyncPosition | null;
  readonly retryAfterMs: number;

  constructor(response: AxiosResponse, body: ErrorBody) {
    super(`${response.status} ${body.code}: ${body.message}`);
    this.status = response.status;
    this.code = body.code;
    this.field = body.field;
    this.position = body.position;
    this.retryAfterMs = (Number(response.headers['retry-after']) || 0) * 1_000;
  }
}

/** A proxy's or a captive portal's 401 or 403 has another body, and must not stop sync. */
export function createResponseError(response: AxiosResponse): Error {
  return v.is(errorBodySchema, response.data)
    ? new ApiError(response, response.data as ErrorBody)
    : new Error(`Unexpected response with status ${response.status}`);
}

export function hasErrorCode(error: unknown, ...codes: ErrorBody['code'][]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
