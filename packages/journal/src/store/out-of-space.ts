/** Native errors carry only their sentence, in the app's language. */
export const isOutOfSpace = (error: unknown): boolean =>
  /\bfull(?!\.jpg)\b|quota|(no|of|enough) space|공간/i.test(String(error));
