import { type Category, PlaceFields, SIZE_KG } from '@doglife/domain/places/place';
import { fail, ok, type Result } from '@doglife/domain/result';
import * as v from 'valibot';
import type { ListedPlace } from './load';
import { LATITUDE, type Listing, LONGITUDE, plainName } from './read-file';

type Skip =
  | 'refuses dogs'
  | 'takes only cats'
  | 'is no destination'
  | 'has no valid position'
  | 'has no name'
  | 'has a name or address that is too long';

/** By our own names, OpenStreetMap's tags, and the Korea Culture Information Service's. */
const CATEGORIES: [Category, RegExp][] = [
  ['cafe', /^(caf[eé]|카페)$/],
  ['restaurant', /^(restaurant|pub|bar|biergarten|fastfood|식당|음식점)$/],
  ['park', /^(park|dogpark|garden|공원)$/],
  ['lodging', /^(lodging|hotel|guesthouse|hostel|campsite|펜션|호텔|숙소)$/],
  ['vet', /^(vet|veterinary|동물병원)$/],
];
const NO_DESTINATION =
  /^(pharmacy|drinkingwater|fountain|dogtoilet|toilets|wastebasket|vendingmachine|bench|동물약국|약국)$/;
const ONLINE_ONLY = /^온라인|쇼핑몰$/;
const CATS = /고양이|냥이|(?<![a-z])cats?\b|katzen/i;
const DOGS = /아지|애견|반려견|형견|멍|댕|도기|도그|개냥|^개|모두|\bdogs?\b|hund/i;

function yesOrNo(text: string): boolean | null {
  if (/^(y|yes|true|1|예|가능)$/i.test(text)) return true;
  return /^(n|no|false|0|아니오|불가)$/i.test(text) ? false : null;
}

function sizeRule(text: string): Pick<PlaceFields, 'sizeLimit' | 'maxWeightKg'> {
  const [, weight, isBelow] = /(\d+(?:\.\d+)?) ?kg ?(?:(미만)|이하|$)/i.exec(text) ?? [];
  if (weight && !text.includes('~')) {
    const maxWeightKg = Number(weight) - (isBelow ? 0.01 : 0);
    return { maxWeightKg, sizeLimit: maxWeightKg <= SIZE_KG.small ? 'small' : 'medium' };
  }
  const sizes = [
    ['any', /^(any|all|모두 가능)/i],
    ['medium', /^(medium|소형\/중형)$/i],
    ['small', /^(small$|소형(,|$))/i],
  ] as const;
  return {
    sizeLimit: sizes.find(([, pattern]) => pattern.test(text))?.[0] ?? null,
    maxWeightKg: null,
  };
}

export function placeFrom({ values }: Listing): Result<ListedPlace, Skip> {
  const get = (...names: string[]) =>
    names.map((name) => values.get(plainName(name))).find(Boolean) ?? '';
  const kind = plainName(get('category', '카테고리3', 'amenity', 'leisure', 'tourism', 'shop'));
  const about = get('description', '기본 정보_장소설명');
  const size = get('sizeLimit', '입장 가능 동물 크기');
  const rules = get('반려동물 제한사항');
  const dog = get('dog').toLowerCase();
  const name =
    get('name', '시설명') || (kind === 'dogpark' ? 'Dog park' : kind === 'veterinary' ? 'Vet' : '');

  if (yesOrNo(get('allowsDogs', '반려동물 동반 가능정보', 'dog')) === false)
    return fail('refuses dogs');
  if ([name, about, size].some((text) => CATS.test(text) && !DOGS.test(text)))
    return fail('takes only cats');
  if (
    NO_DESTINATION.test(kind) ||
    (ONLINE_ONLY.test(about) && !about.includes(',')) ||
    (!kind && !name)
  )
    return fail('is no destination');

  const isGreen = kind === '여행지' && /공원|놀이터|숲/.test(name + about);
  const isOutdoorsOnly = /야외만|루프탑 외/.test(rules) || dog === 'outside';
  const street = [get('addr:street'), get('addr:housenumber')].join(' ').trim();
  const degrees = (names: string[]) =>
    Number(
      get(...names)
        .replace(',', '.')
        .replace('\u2212', '-') || NaN,
    );
  const parsed = v.safeParse(PlaceFields, {
    name,
    category: isGreen
      ? 'park'
      : (CATEGORIES.find(([, pattern]) => pattern.test(kind))?.[0] ?? 'other'),
    lat: degrees(LATITUDE),
    lng: degrees(LONGITUDE),
    address:
      get('address', '도로명주소', '지번주소') ||
      [street, get('addr:city')].filter(Boolean).join(', '),
    ...sizeRule(size),
    indoorAllowed: isOutdoorsOnly ? false : yesOrNo(get('indoorAllowed', '장소(실내) 여부')),
    leashRequired:
      rules.includes('목줄') || dog === 'leashed'
        ? true
        : dog === 'unleashed'
          ? false
          : yesOrNo(get('leashRequired')),
    photos: [],
  });
  // Only OpenStreetMap's ids are unique across files; a CSV's may be row numbers.
  if (parsed.success)
    return ok({
      fields: parsed.output,
      externalId: /^(node|way|relation)\/\d+$/.exec(get('@id'))?.[0] ?? null,
    });
  const [{ message }] = parsed.issues;
  return fail(
    message === 'required'
      ? 'has no name'
      : message === 'too-long'
        ? 'has a name or address that is too long'
        : 'has no valid position',
  );
}
