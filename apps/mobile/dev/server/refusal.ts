import type { Error as ErrorBody } from "../../src/api/generated/endpoints";

const statusByCode: Record<ErrorBody["code"], number> = {
  validation_failed: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  forbidden: 403,
  account_deactivated: 403,
  not_found: 404,
  insufficient_stock: 409,
  actual_exists: 409,
  invalid_transition: 409,
  version_conflict: 409,
  bom_cycle: 409,
  duplicate_key: 409,
  resource_in_use: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

/** An error response. */
export class Refusal extends Error {
  readonly status: number;

  constructor(readonly body: ErrorBody) {
    super(body.message);
    this.status = statusByCode[body.code];
  }
}

export function refuse(
  code: ErrorBody["code"],
  message: string = code,
  fields?: Record<string, string>,
): Refusal {
  return new Refusal({ code, message, fields });
}
