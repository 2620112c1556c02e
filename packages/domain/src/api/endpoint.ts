import * as v from 'valibot';

/**
 * One route, declared once. The server's router and validation, the app's client, the OpenAPI
 * document and the access tests all read these.
 */
export interface Endpoint<
  Input extends v.GenericSchema = v.GenericSchema,
  Output extends v.GenericSchema = v.GenericSchema,
> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** A `:name` part takes the input field of that name. */
  path: string;
  summary: string;
  access: 'anyone' | 'signed-in' | 'moderator';
  /** An object. Fields outside the path travel as JSON, so that no log of addresses holds them. */
  input: Input;
  output: Output;
  /** The body is a multipart form with one file under this name. */
  filePart?: string;
  /** The answer's media type, where it is not JSON. */
  produces?: string;
  /** Replaces the server's default limit on the body's size. */
  maxBodyBytes?: number;
}

export const endpoint = <const E extends Endpoint>(declaration: E): E => declaration;

/** What a caller passes, what the handler receives after parsing, and what comes back. */
export type InputOf<E extends Endpoint> = v.InferInput<E['input']>;
export type ParsedInputOf<E extends Endpoint> = v.InferOutput<E['input']>;
export type OutputOf<E extends Endpoint> = v.InferOutput<E['output']>;

export const Nothing = v.object({});

/** The body of every 4xx and 5xx. The app words `code`; `message` is for other callers. */
export const Problem = v.object({
  code: v.string(),
  message: v.string(),
  /** The input field at fault, as a dotted path. */
  field: v.optional(v.string()),
  retryAfterSeconds: v.optional(v.number()),
});
export type Problem = v.InferOutput<typeof Problem>;
