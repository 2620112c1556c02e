import * as v from 'valibot';
import { endpoint, Nothing } from './endpoint';

export const health = endpoint({
  method: 'GET',
  path: '/healthz',
  summary: 'Answers while this process is up',
  access: 'anyone',
  input: Nothing,
  output: v.object({ status: v.literal('ok') }),
});

export const readiness = endpoint({
  ...health,
  path: '/readyz',
  summary: 'Answers while this process can reach its database',
});

export const openApi = endpoint({
  method: 'GET',
  path: '/api/openapi.json',
  summary: 'This document',
  access: 'anyone',
  input: Nothing,
  output: v.looseObject({ openapi: v.string() }),
});

export const appSettings = endpoint({
  method: 'GET',
  path: '/api/settings',
  summary: 'The operator’s contact, and the browser’s map tiles',
  access: 'anyone',
  input: Nothing,
  output: v.object({
    contact: v.nullable(v.string()),
    tiles: v.nullable(v.object({ url: v.string(), credit: v.string() })),
  }),
});
