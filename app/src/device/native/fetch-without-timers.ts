/**
 * React Native's `fetch` settles on a timer, and Android stops timers while the app is behind another, so a
 * background fetch would hang. This makes the same request with no timer.
 */
export async function fetchWithoutTimers(url: string, init: RequestInit): Promise<Response> {
  const request = new XMLHttpRequest();
  request.open(init.method ?? 'GET', url);
  request.responseType = 'blob';
  new Headers(init.headers).forEach((value: string, name: string) => {
    request.setRequestHeader(name, value);
  });
  init.signal?.addEventListener('abort', () => request.abort());

  await new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error('The request got no reply'));
    Object.assign(request, { onload: resolve, onerror: fail, ontimeout: fail, onabort: fail });
    request.send(init.body ?? null);
  });

  const lines = request.getAllResponseHeaders().matchAll(/([^\s:]+): (.*)/g);
  const headers = Object.fromEntries([...lines].map(([, name, value]) => [name, value]));
  return new Response(request.status === 204 ? null : request.response, { status: request.status, headers });
}
