import fc from 'fast-check';
import { expect, it } from 'vitest';
import { FIELD_RULES } from '../../../common/records/fieldRules';
import { RECORD_TYPES } from '../../../common/records/types';
import { ROUTES } from '../../src/routes';
import { buildRecord, createWorkspace, getTime, matchError } from '../support/fixtures';
import { startMapServer } from '../support/mapServer';
import { RAISED_RATE_LIMITS } from '../support/rateLimits';
import { prepareRequest, sendRequest } from '../support/sampleRequests';
import { TINY_TOWN } from '../support/tinyTown';

const mapServer = await startMapServer();
await mapServer.importFeatures(TINY_TOWN);
const server = {
  ...mapServer,
  ...(await mapServer.startCopy({ config: { rateLimits: RAISED_RATE_LIMITS } })),
};
const SEED = 20_250_101;

const urlText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    '\0',
    '..',
    '-1',
    '0.5',
    '1e400',
    '9'.repeat(20),
    'NaN',
    '__proto__',
    'a'.repeat(300),
  ),
);
const anyValue = fc.oneof(
  urlText,
  fc.constantFrom('\ud800', undefined, 2 ** 53),
  fc.jsonValue({ maxDepth: 2 }),
);

function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return [path];
  return [path, ...Object.keys(value).flatMap(key => listPaths(value[key], [...path, key]))];
}

function replaceAt(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAt(value[key], rest, replacement);
  return copy;
}

/** Replaces one part of a valid request, so that the rest still reaches the handler. */
function mutateRequest(request) {
  const paths = listPaths(request).filter(path => path[0] === 'body' || path.length === 2);
  return fc.constantFrom(...paths).chain(path => {
    const bodyValue = Buffer.isBuffer(request.body)
      ? fc.uint8Array().map(bytes => Buffer.from(bytes))
      : anyValue;
    const urlValue = fc.oneof(urlText, fc.array(urlText, { maxLength: 2 }));
    return (path[0] === 'body' ? bodyValue : urlValue).map(value =>
      replaceAt(request, path, value),
    );
  });
}

const routesWithInput = ROUTES.filter(route => route.params || route.query || route.body);

it.each(routesWithInput)('answers $operationId with no server error', async ({ operationId }) => {
  const { workspace, request } = await prepareRequest(server, operationId);
  await fc.assert(
    fc.asyncProperty(mutateRequest(request), async mutatedRequest => {
      const response = await sendRequest(workspace.owner.client, operationId, mutatedRequest);
      expect(response.status).toBeLessThan(500);
    }),
    { seed: SEED, numRuns: 80 },
  );
});

it.each(ROUTES)(
  'answers $operationId with no server error for any token',
  async ({ operationId }) => {
    const { request } = await prepareRequest(server, operationId);
    await fc.assert(
      fc.asyncProperty(fc.string(), async text => {
        const response = await sendRequest(server.client, operationId, request).set(
          'Authorization',
          `Bearer ${text}`,
        );
        expect(response.status).toBeLessThan(500);
      }),
      { seed: SEED, numRuns: 3 },
    );
  },
);

it('answers each change of any fields with a record or an error', async () => {
  const workspace = await createWorkspace(server);
  const fieldValue = fc.oneof(anyValue, fc.constantFrom(null, 1, getTime(1), 'a'));
  const change = fc.constantFrom(...RECORD_TYPES).chain(type =>
    fc
      .tuple(
        fc.dictionary(fc.constantFrom(...Object.keys(FIELD_RULES[type])), fieldValue, {
          maxKeys: 2,
        }),
        fc.constantFrom('a', 'b', 'buy', 'preferences'),
        fc.nat(59),
      )
      .map(([fields, id, second]) => ({
        ...buildRecord(type, fields, id),
        updatedAt: getTime(second),
      })),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(change, { maxLength: 10 }), async changes => {
      expect(await workspace.push(...changes)).toHaveLength(changes.length);
    }),
    { seed: SEED, numRuns: 150 },
  );
});

it.each([
  ['broken JSON', request => request.type('json').send('{"email":')],
  ['a form', request => request.type('form').send({ email: 'name@example.test' })],
  ['an unknown charset', request => request.type('application/json; charset=gbk').send('{}')],
  ['broken gzip', request => request.type('json').set('Content-Encoding', 'gzip').send('{}')],
])('refuses %s as an invalid request', async (_description, addBody) => {
  await addBody(server.client.post('/auth/request')).expect(matchError(400, 'invalidRequest'));
});

it('refuses a path with a broken escape as an invalid request', async () => {
  await server.client.get('/media/%E0%A4%A').expect(matchError(400, 'invalidRequest'));
});
