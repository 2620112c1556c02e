import { useTranslation } from 'react-i18next';
import { en } from './locales/problems';

export interface ShownProblem {
  code: string;
  field?: string;
  retryAfterSeconds?: number;
}

const isKnown = (code: string): code is keyof typeof en => code in en;

/** Puts a code from a schema, the journal or the server into words. */
export function useProblemText() {
  const { t } = useTranslation();
  return ({ code, field, retryAfterSeconds = 0 }: ShownProblem): string => {
    const known = [`${field}/${code}`, code].find(isKnown) ?? 'invalid';
    return t(`problems.${known}`, { minutes: Math.ceil(retryAfterSeconds / 60) });
  };
}
