import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

/** Stands in for Expo's push service on loopback, as its SDK's types and documented errors describe it. */
export async function startPushService() {
  const service = {
    sent: [],
    requestSizes: [],
    /** Statuses for the next requests. */
    failures: [],
    /** Error names by token. */
    ticketErrors: new Map(),
    receiptErrors: new Map(),
  };
  const refusal = (error) => ({ status: 'error', message: error, details: { error } });

  function answer(url, body) {
    if (url.endsWith('getReceipts')) {
      const receipt = (id) => service.receiptErrors.get(service.sent[Number(id)].to);
      return Object.fromEntries(
        body.ids.map((id) => [id, receipt(id) ? refusal(receipt(id)) : { status: 'ok' }]),
      );
    }
    service.requestSizes.push(body.length);
    return body.map((message) =>
      service.ticketErrors.has(message.to)
        ? refusal(service.ticketErrors.get(message.to))
        : { status: 'ok', id: String(service.sent.push(message) - 1) },
    );
  }

  const server = createServer(async (request, response) => {
    const bytes = await buffer(request);
    const body = JSON.parse(
      request.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes,
    );
    response.statusCode = service.failures.shift() ?? 200;
    response.end(
      JSON.stringify(
        response.statusCode === 200
          ? { data: answer(request.url, body) }
          : { errors: [{ code: 'FAILED', message: 'Failed' }] },
      ),
    );
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return Object.assign(service, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}
