/**
 * Every request that leaves the page from now on, with its body. Chromium does not report a body
 * that is a file, so the page hands them over itself.
 */
export async function recordRequests(page) {
  const requests = [];
  await page.exposeFunction('noteRequest', (url, bytes) =>
    requests.push({ url, body: Buffer.from(bytes, 'latin1') }),
  );
  await page.evaluate(() => {
    const send = window.fetch;
    window.fetch = async (url, init) => {
      const body = new Blob([
        init?.body instanceof FormData ? init.body.get('file') : (init?.body ?? ''),
      ]);
      const bytes = Array.from(new Uint8Array(await body.arrayBuffer()), (byte) =>
        String.fromCharCode(byte),
      );
      if (navigator.onLine) await window.noteRequest(String(url), bytes.join(''));
      return send(url, init);
    };
  });
  return requests;
}
