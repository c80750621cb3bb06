import { createServer } from 'node:http';

/**
 * Starts an HTTP server on 127.0.0.1 at a free port.
 * `handleRequest(request, response, requestIndex)` receives Node's own objects; `requests` records each call.
 */
async function startLoopbackServer(handleRequest) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push({ url: request.url, headers: request.headers });
    handleRequest(request, response, requests.length - 1);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));

  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    requests,
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}

/** Call at the top of a test file. Returns a `startLoopbackServer` whose servers close after each test. */
export function setUpLoopbackServers() {
  const servers = [];
  afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));
  return async (handleRequest) => {
    const server = await startLoopbackServer(handleRequest);
    servers.push(server);
    return server;
  };
}

export function respondWith(status, body = '', headers = {}) {
  return (_request, response) => response.writeHead(status, headers).end(body);
}

/** Declares the full length, sends half of `body` and closes the connection. */
export function respondWithTruncatedBody(body) {
  return (_request, response) => {
    const bytes = Buffer.from(body);
    response.writeHead(200, { 'Content-Length': bytes.length });
    response.write(bytes.subarray(0, bytes.length / 2), () => response.destroy());
  };
}

/** Answers the nth request with the nth handler, and later ones with the last. */
export function respondInSequence(...handlers) {
  return (request, response, requestIndex) => (handlers[requestIndex] ?? handlers.at(-1))(request, response);
}
