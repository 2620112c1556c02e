/** An expected failure is returned; only a bug throws. */
export type Result<Value, Problem> = { ok: true; value: Value } | { ok: false; problem: Problem };

export const ok = <Value>(value: Value) => ({ ok: true, value }) as const;
export const fail = <const Problem>(problem: Problem) => ({ ok: false, problem }) as const;
