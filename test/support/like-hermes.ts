for (const name of ['toSorted', 'toReversed', 'toSpliced']) delete Array.prototype[name];
for (const name of ['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat'])
  delete Intl[name];
delete Object.groupBy;
delete globalThis.crypto;
