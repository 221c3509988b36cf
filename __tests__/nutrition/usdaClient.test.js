import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';
import { loadNutrition } from '../../src/services/nutrition.service';
import { createUsdaSource } from '../../src/services/usda.service';
import { createCacheDatabase, createConnection } from '../support/nutrition';
import { createResponse, FIXTURE_ID } from '../support/usdaFixtures';

const API_KEY = 'loopback-test-key';
const JSON_TYPE = 'application/json';
const VALID_BODY = JSON.stringify(createResponse());

let server;
let source;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  source = createUsdaSource(
    API_KEY,
    `http://127.0.0.1:${server.address().port}/fdc/v1`,
  );
});

afterEach(() => {
  jest.useRealTimers();
  server.close().closeAllConnections();
});

/** Answers every request, and returns the array that collects their URLs. */
function serveResponse(status, contentType, body) {
  const urls = [];
  server.on('request', (request, response) => {
    urls.push(request.url);
    response.writeHead(status, { 'Content-Type': contentType }).end(body);
  });
  return urls;
}

/** Sends the headers and half the body of the next response, and leaves it open. */
async function servePartialBody() {
  const [, response] = await once(server, 'request');
  response.writeHead(200, { 'Content-Type': JSON_TYPE });
  await new Promise(resolve =>
    response.write(VALID_BODY.slice(0, 40), resolve),
  );
  return response;
}

async function loadFood(signal = new AbortController().signal) {
  const dependencies = {
    db: await createCacheDatabase(),
    nutritionSource: source,
    connection: createConnection(),
    clock: () => new Date(),
  };
  return loadNutrition(dependencies, FIXTURE_ID, { signal });
}

test('requests the food by fdcId with the API key in the query', async () => {
  const urls = serveResponse(200, JSON_TYPE, VALID_BODY);
  await loadFood();
  expect(urls).toEqual([`/fdc/v1/food/${FIXTURE_ID}?api_key=${API_KEY}`]);
});

test('returns the record of a 200 response', async () => {
  serveResponse(200, JSON_TYPE, VALID_BODY);
  expect(await loadFood()).toMatchObject({
    entry: { record: { fdcId: FIXTURE_ID, foodNutrients: [{ amount: 20 }] } },
    errorCode: null,
  });
});

test.each([
  ['400', 'httpError', 400, JSON_TYPE, '{"error":"Bad Request"}'],
  [
    '403',
    'unauthorized',
    403,
    JSON_TYPE,
    '{"error":{"code":"API_KEY_INVALID"}}',
  ],
  ['an empty 404', 'notFound', 404, 'text/plain', ''],
  [
    '429',
    'rateLimited',
    429,
    JSON_TYPE,
    '{"error":{"code":"OVER_RATE_LIMIT"}}',
  ],
  ['500', 'httpError', 500, 'text/plain', 'Internal Server Error'],
  ['an HTML page', 'invalidResponse', 200, 'text/html', '<h1>Sign in</h1>'],
  [
    'truncated JSON',
    'invalidResponse',
    200,
    JSON_TYPE,
    VALID_BODY.slice(0, -5),
  ],
])(
  'reports %s as %s after one request',
  async (_, errorCode, status, contentType, body) => {
    const urls = serveResponse(status, contentType, body);
    expect(await loadFood()).toEqual({ entry: null, errorCode });
    expect(urls).toHaveLength(1);
  },
);

test('reports a connection closed during the body as a network error', async () => {
  const result = loadFood();
  (await servePartialBody()).destroy();
  expect(await result).toEqual({ entry: null, errorCode: 'network' });
});

test('times out on a stalled body after 10 s', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const result = loadFood();
  await servePartialBody();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toEqual({ entry: null, errorCode: 'timeout' });
});

test('closes the connection when the signal is aborted', async () => {
  const controller = new AbortController();
  loadFood(controller.signal);
  const response = await servePartialBody();
  controller.abort();
  // Shorter than the request timeout, which would also close the connection.
  await once(response, 'close', { signal: AbortSignal.timeout(8000) });
  expect(response.destroyed).toBe(true);
});

test('keeps the API key out of a network error', async () => {
  server.on('request', request => request.socket.destroy());
  const error = await source(FIXTURE_ID, new AbortController().signal).catch(
    reason => reason,
  );
  expect(error.code).toBe('network');
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain(
    API_KEY,
  );
});
