import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { importPlaces } from '../../apps/server/src/places/import';
import { addPlaces } from '../../apps/server/src/places/load';
import { placeInput } from '../support/community';
import { startServer } from '../support/server';

let server;
beforeEach(async () => void (server = await startServer()));
afterEach(() => server.close());

async function load(content) {
  const path = join(server.dataDir, 'city');
  writeFileSync(path, content);
  const result = await importPlaces(server.services, path);
  const rows = (await server.dump()).contributions
    .filter(({ lat }) => lat < 30)
    .sort((a, b) => a.lat - b.lat);
  return {
    said: result.value ?? result.problem,
    places: rows.map(({ fields }) => JSON.parse(fields)),
  };
}

const KOREAN = `시설명,카테고리3,위도,경도,반려동물 동반 가능정보,입장 가능 동물 크기,반려동물 제한사항,장소(실내) 여부
멍이냥이,카페,1.5,2.5,Y,5kg 미만 소형,야외만 반려동물 동반 가능,Y
솔숲공원,여행지,2.5,2.5,Y,모두 가능,목줄,N
튼튼병원,동물병원,3.5,2.5,Y,8kg이상,제한사항 없음,Y
조용박물관,박물관,4.5,2.5,N,해당없음,해당없음,Y
나비병원,동물병원,5.5,2.5,Y,고양이,제한사항 없음,Y
건강약국,동물약국,6.5,2.5,Y,모두 가능,제한사항 없음,Y
어딘가,카페,,2.5,Y,모두 가능,제한사항 없음,Y
`;

test.each([
  ['as published', KOREAN],
  [
    'as a spreadsheet saves it',
    `\ufeffPlaces, 2022\r\n\r\n${KOREAN.replaceAll(',', ';')
      .replace(/(\d)\.(\d)/g, '$1,$2')
      .replaceAll('\n', '\r\n;;;\r\n')}`,
  ],
])(
  'a CSV %s loads with its rules, counts what it skips, and adds nothing twice',
  async (_, content) => {
    const { said, places } = await load(content);
    expect(places).toMatchObject([
      {
        name: '멍이냥이',
        category: 'cafe',
        lat: 1.5,
        lng: 2.5,
        sizeLimit: 'small',
        maxWeightKg: 4.99,
        indoorAllowed: false,
        leashRequired: null,
      },
      { category: 'park', sizeLimit: 'any', leashRequired: true },
      { category: 'vet', sizeLimit: null, indoorAllowed: true },
    ]);
    expect(said.map((line) => line.replace(/ \(first.*/, ''))).toEqual([
      'Added 3 of 7.',
      ...['has no valid position', 'is no destination', 'refuses dogs', 'takes only cats'].map(
        (why) => `Skipped 1: ${why}`,
      ),
    ]);
    const again = await load(content);
    expect([again.places, again.said[1]]).toEqual([places, 'Skipped 3: is there already.']);
  },
);

test('a dog park with no name loads at the middle of its shape, and a broken shape or a fountain does not', async () => {
  const features = [
    {
      id: 'way/1',
      properties: { leisure: 'dog_park' },
      geometry: {
        coordinates: [
          [
            [4, 1],
            [4.002, 1],
            [4.002, 1.002],
            [4, 1],
          ],
        ],
      },
    },
    {
      properties: { leisure: 'dog_park' },
      geometry: {
        coordinates: [
          [
            [null, 5],
            [4, 5.1],
          ],
        ],
      },
    },
    {
      properties: { amenity: 'drinking_water', dog: 'designated' },
      geometry: { coordinates: [4, 2] },
    },
    { properties: { amenity: 'cafe', name: 'Nein', dog: 'no' }, geometry: { coordinates: [4, 3] } },
  ];
  expect((await load(JSON.stringify({ features }))).places).toMatchObject([
    {
      name: 'Dog park',
      category: 'park',
      lat: expect.closeTo(1.001, 6),
      lng: expect.closeTo(4.001, 6),
    },
  ]);
});

test.each([
  ['not UTF-8', Buffer.from([0xbd, 0xc3, 0xbc, 0xb3])],
  ['a latitude and a longitude column', 'name,x\nMaru,1'],
  ['not a GeoJSON FeatureCollection', '{"features": ['],
  ['Row 2', 'name,lat,lng\n"Maru,1,2'],
])('a file that cannot be read says: %s', async (words, content) => {
  expect(await load(content)).toEqual({ said: expect.stringContaining(words), places: [] });
});

test('a long import leaves the database to the server between its parts', async () => {
  const places = Array.from({ length: 501 }, (_, n) => ({
    externalId: null,
    fields: placeInput({ lat: -40 - n / 100 }),
  }));
  const steps = [];
  await addPlaces(server.services.db, places, 1, (done) => {
    steps.push(done);
    setTimeout(() => steps.push('a waiting writer looks'), 100);
  });
  expect(steps).toEqual([500, 'a waiting writer looks', 501]);
});
