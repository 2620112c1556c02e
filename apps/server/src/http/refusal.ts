import type { Problem } from '@doglife/domain/api/endpoint';
import type { Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** An expected failure, which a handler returns. */
export class Refusal {
  readonly problem: Problem;

  constructor(
    readonly status: ContentfulStatusCode,
    code: string,
    message: string,
    details: Partial<Problem> = {},
  ) {
    this.problem = { code, message, ...details };
  }

  answer(c: Context): Response {
    const { retryAfterSeconds } = this.problem;
    if (retryAfterSeconds) c.header('Retry-After', String(retryAfterSeconds));
    return c.json(this.problem, this.status);
  }
}

export const notFound = () => new Refusal(404, 'not-found', 'There is nothing here.');
