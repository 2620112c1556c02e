import { type Logger, pino } from 'pino';

export const createLog = (print: (line: string) => void): Logger =>
  pino({ base: null }, { write: (line) => print(line.trimEnd()) });

/** What may be logged of an error. Not its message, where a database quotes the values it was given. */
export function traceOf(error: unknown) {
  const { name, code, stack = '' } = error as NodeJS.ErrnoException;
  return { name, code, at: stack.split('\n').filter((line) => /^\s+at /.test(line)) };
}
