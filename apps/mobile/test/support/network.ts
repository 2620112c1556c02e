import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import { phone, subscribe } from './phone';

const { run } = phone;

export const network = {
  addNetworkStateListener: (listener) => subscribe(run.networkListeners, listener),
};

/** Forms go through Expo's own encoder, which throws on the `{ uri }` parts of older code. */
export async function phoneFetch(url, init) {
  if (!run.isAlive) return new Promise(() => undefined);
  if (!phone.isOnline) throw new TypeError('The Internet connection appears to be offline.');
  let { body, headers } = init;
  if (headers?.Authorization === `Bearer ${phone.expiredToken}`)
    return { status: 401, json: async () => ({ code: 'token-expired', message: '' }) };
  if (body instanceof FormData) {
    const form = await convertFormDataAsync(body);
    body = host.Buffer.from(form.body);
    headers = { ...headers, 'Content-Type': `multipart/form-data; boundary=${form.boundary}` };
  }
  phone.requests.push(`${url} ${body?.toString('latin1')}`);
  return host.fetch(url, {
    ...init,
    body,
    headers,
    signal: AbortSignal.any([init.signal, run.ended.signal]),
  });
}
