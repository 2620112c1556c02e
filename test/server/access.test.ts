import { randomUUID } from 'node:crypto';
import { deleteAccount, getStorage } from '@doglife/domain/api/account';
import { listAlerts, markAlertsRead, registerPushToken } from '@doglife/domain/api/alerts';
import { refreshSession, requestCode, signOut, verifyCode } from '@doglife/domain/api/auth';
import * as community from '@doglife/domain/api/community';
import * as friends from '@doglife/domain/api/friends';
import * as households from '@doglife/domain/api/households';
import * as moderation from '@doglife/domain/api/moderation';
import * as neighbours from '@doglife/domain/api/neighbours';
import { getPhoto, uploadPhoto } from '@doglife/domain/api/photos';
import * as places from '@doglife/domain/api/places';
import { appSettings, health, openApi, readiness } from '@doglife/domain/api/server';
import { events, sync } from '@doglife/domain/api/sync';
import { cellOf } from '@doglife/domain/geo/cell';
import { pathOf } from '@doglife/journal/api/transport';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ROUTES } from '../../apps/server/src/http/routes';
import { member, placeInput, postInput } from '../support/community';
import { preparedPhoto } from '../support/pictures';
import { change, creation, syncAs } from '../support/requests';
import { startServer } from '../support/server';
import { act, befriend, today, withPhoto } from '../support/social';

const HOME = ['owner', 'member'];
const FRIENDLY = [...HOME, 'friend'];
const UNBLOCKED = [...FRIENDLY, 'formerFriend', 'stranger', 'moderator'];
const SIGNED_IN = [...UNBLOCKED, 'blocked'];
const EVERYONE = [...SIGNED_IN, 'signedOut'];
const CELL = 'wydm9q';

let server;
const world = { people: {}, dogs: {}, holders: {} };

const idOf = (words) => world.holders[words].recordId;

beforeAll(async () => {
  server = await startServer();
  const { people, dogs, holders } = world;
  for (const name of SIGNED_IN) people[name] = await member(server);
  const { owner } = people;
  for (const visibility of ['public', 'friends', 'private']) {
    const fields = {
      name: `${visibility}-dog`,
      visibility,
      birthDate: '2020-03-14',
      weightKg: 7.654321,
    };
    dogs[visibility] = holders[fields.name] = await withPhoto(owner, (photo) =>
      creation(owner, 'dog', { ...fields, photo }),
    );
  }
  const entry = async (text, visibility, ...onDogs) => {
    const dogIds = onDogs.map((dog) => dogs[dog].recordId);
    holders[text] = await withPhoto(owner, (photo) =>
      owner.entry({ text, visibility, dogIds, photos: [photo], otherTexts: ['other-version'] }),
    );
  };
  await entry('public-entry', 'public', 'public', 'friends', 'private');
  await entry('friends-entry', 'friends', 'public');
  await entry('household-entry', 'household', 'public');
  await entry('entry-of-quiet-dog', 'public', 'friends');
  await entry('entry-of-hidden-dog', 'public', 'private');
  const walk = {
    dogIds: [dogs.public.recordId],
    date: today(),
    at: 1,
    endedAt: 2,
    activeSeconds: 1,
    sniffSeconds: 0,
    distanceM: 1,
    outingId: randomUUID(),
    otherTexts: [],
  };
  holders['walk-note'] = await withPhoto(owner, (photo) =>
    creation(owner, 'walk', { ...walk, text: 'walk-note', photos: [photo] }),
  );

  const as = (visibility) => ({ ...owner, dog: dogs[visibility] });
  for (const name of ['friend', 'formerFriend', 'blocked']) {
    await befriend(as('public'), people[name]);
    await befriend(as('friends'), people[name]);
  }
  for (const visibility of ['public', 'friends'])
    await act(people.formerFriend, 'remove', as(visibility));
  await owner.api.call(friends.blockOwner, { dogId: people.blocked.dog.recordId });
  await owner.api.call(neighbours.reportPresence, { cell: CELL, join: true });
  const invite = async () =>
    (await owner.ask(households.createInvitation, { id: owner.account.householdId })).code;
  world.usedCode = await invite();
  await people.member.ask(households.acceptInvitation, { code: world.usedCode });
  const moment = { dogIds: [dogs.public.recordId], date: today(), at: 1 };
  await syncAs(owner, [
    creation(owner, 'weight', { ...moment, weightKg: 6.54321 }),
    creation(owner, 'reminder', { ...moment, title: 'reminder-title', every: null }),
    creation(owner, 'care', { ...moment, type: 'medicine', outingId: null }),
  ]);
  const { db } = server.services;
  await db
    .updateTable('users')
    .set({ role: 'moderator' })
    .where('id', '=', people.moderator.account.id)
    .execute();
  for (const [words, make, field] of [
    ['open-post', 'post', 'title'],
    ['hidden-post', 'post', 'title'],
    ['open-place', 'place', 'name'],
  ]) {
    const photo = { id: randomUUID(), width: 8, height: 6 };
    holders[words] = {
      photoId: photo.id,
      recordId: await owner[make]({ [field]: words, photos: [photo] }),
    };
    await owner.api.uploadPhoto(photo.id, new Blob([(await preparedPhoto()).files.full]));
  }
  world.commentId = await owner.comment(idOf('open-post'), 'open-comment');
  await owner.ask(places.saveReview, {
    id: randomUUID(),
    placeId: idOf('open-place'),
    rating: 5,
    text: 'open-review',
  });
  const hidden = { type: 'post', id: idOf('hidden-post') };
  await people.stranger.ask(moderation.reportContent, { ...hidden, reason: 'spam' });
  await people.moderator.ask(moderation.decideCase, { ...hidden, decision: 'hide' });
  world.blockId = (await owner.api.call(friends.listBlocks, {})).value.blocks[0].id;
  world.alertId = (await owner.api.call(listAlerts, {})).value.alerts[0].id;
});
afterAll(() => server.close());

/** Who may ever be given each of these words, and the photo that goes with it. */
const AUDIENCE = {
  'public-dog': UNBLOCKED,
  'friends-dog': FRIENDLY,
  'private-dog': HOME,
  'public-entry': UNBLOCKED,
  'friends-entry': FRIENDLY,
  'household-entry': HOME,
  'entry-of-quiet-dog': FRIENDLY,
  'entry-of-hidden-dog': HOME,
  'walk-note': HOME,
  'open-post': UNBLOCKED,
  'hidden-post': ['owner', 'moderator'],
  'open-place': SIGNED_IN,
};

/** What an answer must not contain, for this viewer. */
function secretsFrom(viewer) {
  const { account } = world.people.owner;
  const hidden = Object.keys(AUDIENCE).filter((words) => !AUDIENCE[words].includes(viewer));
  return [
    ...hidden.flatMap((words) => [
      `"${words}"`,
      world.holders[words].photoId,
      world.holders[words].recordId,
    ]),
    ...(HOME.includes(viewer)
      ? []
      : [
          account.id,
          account.householdId,
          '2020-03-14',
          '7.654321',
          'other-version',
          '6.54321',
          'reminder-title',
          'medicine',
        ]),
    ...(viewer === 'owner' ? [] : [account.email, world.blockId, world.alertId]),
  ];
}

const dogId = (visibility) => world.dogs[visibility].recordId;
const homeId = () => world.people.owner.account.householdId;
const open = (endpoint, input = () => ({})) => ({ endpoint, input, allowed: EVERYONE });
const own = (endpoint, input = () => ({}), shows = {}) => ({
  endpoint,
  input,
  allowed: SIGNED_IN,
  shows,
});

/** `allowed` get 200, and the others a refusal. `shows` is what an answer must contain, and for whom. */
const TABLE = [
  open(health),
  open(readiness),
  own(getStorage),
  { endpoint: deleteAccount, input: () => ({ successors: 'none' }), allowed: [] },
  { endpoint: households.createInvitation, input: () => ({ id: homeId() }), allowed: ['owner'] },
  { endpoint: households.withdrawInvitations, input: () => ({ id: homeId() }), allowed: ['owner'] },
  ...[households.previewInvitation, households.acceptInvitation].map((endpoint) => ({
    endpoint,
    input: () => ({ code: world.usedCode }),
    allowed: ['member'],
  })),
  {
    endpoint: households.removeMember,
    input: () => ({ id: homeId(), userId: randomUUID() }),
    allowed: ['owner'],
  },
  {
    endpoint: households.handOverHousehold,
    input: () => ({ id: homeId(), userId: world.people.stranger.account.id }),
    allowed: [],
  },
  open(openApi),
  open(appSettings),
  open(requestCode, () => ({ email: 'someone@example.com' })),
  {
    endpoint: verifyCode,
    input: () => ({ email: world.people.owner.account.email, code: '000000' }),
    allowed: [],
  },
  { endpoint: refreshSession, input: () => ({}), allowed: [] },
  own(events),
  own(
    sync,
    () => ({ mutations: [], cursors: { [world.people.owner.account.householdId]: '0..0.' } }),
    { 'walk-note': HOME, 'private-dog': HOME, 'reminder-title': HOME, medicine: HOME },
  ),
  {
    endpoint: uploadPhoto,
    input: () => ({ id: world.holders['public-entry'].photoId }),
    allowed: ['owner'],
  },
  ...Object.entries(AUDIENCE).flatMap(([words, allowed]) =>
    ['small', 'medium', 'full'].map((size) => ({
      endpoint: getPhoto,
      about: `${words} ${size}`,
      input: () => ({ id: world.holders[words].photoId, size }),
      allowed,
      refusal: 404,
    })),
  ),
  own(neighbours.searchNeighbourhood, () => ({ cell: CELL }), {
    'public-dog': ['friend', 'formerFriend', 'stranger', 'moderator'],
  }),
  own(neighbours.reportPresence, () => ({ cell: CELL })),
  ...['public', 'friends', 'private'].flatMap((kind) => [
    {
      endpoint: neighbours.getDogCard,
      about: kind,
      input: () => ({ id: dogId(kind) }),
      allowed: AUDIENCE[`${kind}-dog`],
      refusal: 404,
    },
    {
      endpoint: neighbours.getDogCard,
      about: `${kind} as a stranger`,
      input: () => ({ id: dogId(kind), asStranger: true }),
      allowed: kind === 'public' ? UNBLOCKED : [],
    },
    {
      ...own(neighbours.listDogEntries, () => ({ id: dogId(kind) }), {
        'public-entry': AUDIENCE[`${kind}-dog`],
        'friends-entry': kind === 'public' ? FRIENDLY : [],
      }),
      about: kind,
    },
  ]),
  own(friends.listFriendDogs, undefined, { 'friends-dog': ['friend'] }),
  own(friends.listFriendEntries, undefined, {
    'friends-entry': ['friend'],
    'entry-of-quiet-dog': ['friend'],
  }),
  { endpoint: friends.createHello, input: () => ({ id: dogId('public') }), allowed: ['owner'] },
  {
    endpoint: friends.changeFriendship,
    input: () => ({
      action: 'cancel',
      dogId: dogId('public'),
      otherDogId: randomUUID(),
      date: today(),
    }),
    allowed: ['owner'],
  },

  {
    endpoint: friends.blockOwner,
    input: () => ({ dogId: dogId('private') }),
    allowed: [],
  },
  own(friends.listBlocks),
  own(listAlerts, undefined, { 'public-dog': ['friend'] }),
  own(markAlertsRead, () => ({ ids: [randomUUID()] })),
  own(registerPushToken, () => ({ token: `ExpoPushToken[${randomUUID()}]`, language: 'en' })),
  own(community.acceptRules),
  ...['', 'post'].map((query) =>
    own(community.listPosts, () => ({ query }), {
      'open-post': UNBLOCKED,
      'hidden-post': ['owner'],
    }),
  ),
  ...[
    ['open-post', UNBLOCKED],
    ['hidden-post', ['owner']],
  ].flatMap(([about, allowed]) => [
    { endpoint: community.getPost, about, input: () => ({ id: idOf(about) }), allowed },
    { endpoint: community.listComments, about, input: () => ({ id: idOf(about) }), allowed },
    {
      endpoint: community.setLike,
      about,
      input: () => ({ id: idOf(about), isLiked: true }),
      allowed,
    },
    {
      endpoint: community.saveComment,
      about,
      input: () => ({ id: randomUUID(), postId: idOf(about), body: 'Hello' }),
      allowed,
    },
  ]),
  own(community.savePost, postInput),
  {
    endpoint: community.saveComment,
    about: 'of the owner',
    input: () => ({ id: world.commentId, postId: idOf('open-post'), body: 'Edited' }),
    allowed: ['owner'],
  },
  {
    endpoint: community.deleteContribution,
    input: () => ({ id: world.commentId }),
    allowed: ['owner'],
  },
  { endpoint: community.blockAuthor, input: () => ({ id: idOf('hidden-post') }), allowed: [] },
  own(places.searchPlaces, () => ({ cell: cellOf(placeInput()), radiusKm: 1 }), {
    'open-place': SIGNED_IN,
  }),
  own(places.getPlace, () => ({ id: idOf('open-place') }), { 'open-review': ['owner'] }),
  own(places.listReviews, () => ({ id: idOf('open-place') }), { 'open-review': UNBLOCKED }),
  own(places.savePlace, placeInput),
  own(places.saveReview, () => ({
    id: randomUUID(),
    placeId: idOf('open-place'),
    rating: 3,
    text: '',
  })),
  own(moderation.listHiddenRecords),
  { endpoint: moderation.listCases, input: () => ({}), allowed: ['moderator'] },
  {
    endpoint: moderation.decideCase,
    input: () => ({ type: 'post', id: idOf('hidden-post'), decision: 'hide' }),
    allowed: ['moderator'],
  },
  // After the list of cases, where a report would rightly show the moderator this entry.
  {
    endpoint: moderation.reportContent,
    input: () => ({ type: 'entry', id: idOf('friends-entry'), reason: 'spam' }),
    allowed: ['member', 'friend'],
  },
  own(friends.unblockOwner, () => ({ id: randomUUID() })),
];

async function ask(viewer, endpoint, input) {
  const tokens = await world.people[viewer]?.store.read();
  const headers = tokens ? { authorization: `Bearer ${tokens.accessToken}` } : {};
  const response = await fetch(server.url + pathOf(endpoint, input), {
    method: endpoint.method,
    headers,
    body: endpoint.method === 'GET' ? undefined : JSON.stringify(input),
  });
  const isStream = endpoint === events && response.ok;
  const body = isStream
    ? Buffer.from((await response.body.getReader().read()).value).toString()
    : await response.text();
  return { status: response.status, body };
}

test('every route is in the table', () => {
  const covered = new Set([...TABLE.map(({ endpoint }) => endpoint), signOut]);
  expect(
    ROUTES.map(({ endpoint }) => endpoint).filter((endpoint) => !covered.has(endpoint)),
  ).toEqual([]);
});

test.each(TABLE.map((row) => [row.endpoint.method, row.endpoint.path, row.about ?? '', row]))(
  '%s %s %s',
  async (_method, _path, _about, row) => {
    for (const viewer of EVERYONE) {
      const { status, body } = await ask(viewer, row.endpoint, row.input());
      if (row.allowed.includes(viewer)) expect(status, viewer).toBe(200);
      else if (viewer === 'signedOut' && row.endpoint.access !== 'anyone') expect(status).toBe(401);
      else expect(row.refusal ? [row.refusal] : [400, 401, 404, 410], viewer).toContain(status);
      expect(
        secretsFrom(viewer).filter((secret) => body.includes(secret)),
        viewer,
      ).toEqual([]);
      for (const [words, viewers] of Object.entries(row.shows ?? {}))
        expect(body.includes(`"${words}"`), `${viewer} ${words}`).toBe(viewers.includes(viewer));
    }
  },
);

test("nobody else's call changes the owner's records, blocks, alerts or sign-in", async () => {
  const { owner } = world.people;
  const state = async () =>
    JSON.stringify([
      await syncAs(owner),
      await owner.api.call(friends.listBlocks, {}),
      await owner.api.call(listAlerts, {}),
    ]);
  const before = await state();
  for (const viewer of EVERYONE.filter((name) => name !== 'owner')) {
    await ask(viewer, sync, {
      mutations: Object.values(world.holders).map((record) => change(record, { op: 'delete' })),
      cursors: {},
    });
    await ask(viewer, friends.unblockOwner, { id: world.blockId });
    await ask(viewer, households.removeMember, { id: homeId(), userId: owner.account.id });
    await ask(viewer, households.handOverHousehold, {
      id: homeId(),
      userId: world.people.member.account.id,
    });
    await ask(viewer, markAlertsRead, { ids: [world.alertId] });
    expect((await ask(viewer, signOut, {})).status).toBe(200);
  }
  expect(await state()).toBe(before);
});
