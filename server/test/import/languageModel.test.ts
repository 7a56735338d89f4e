import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

const TEXT = '云上那边 3室2厅 12楼 350万，楼不高就十来层，孩子能进文澜，窗户冲着太阳';
const BUILT_IN_FIELDS = { layoutRooms: 3, layoutHalls: 2, floor: 12, price: 3_500_000 };

let respond;
let lastRequest;
const modelServer = createServer(async (request, response) => {
  lastRequest = { url: request.url, headers: request.headers, body: await json(request) };
  respond(response);
}).listen(0, '127.0.0.1');
await once(modelServer, 'listening');
afterAll(() => modelServer.close().closeAllConnections());

const baseUrl = `http://127.0.0.1:${modelServer.address().port}/v1/`;
const server = await startTestServer({
  config: { languageModel: { baseUrl, model: 'test-model', apiKey: 'test-key' } },
});
const { client } = await server.createUser();

function sendCompletion(response, content, finishReason = 'stop') {
  response.setHeader('content-type', 'application/json');
  response.end(
    JSON.stringify({
      choices: [{ finish_reason: finishReason, message: { role: 'assistant', content } }],
    }),
  );
}

async function importWith(modelBehaviour) {
  respond = modelBehaviour;
  return (await client.post('/import').send({ mode: 'buy', text: TEXT }).expect(200)).body;
}

const importWithAnswer = answer =>
  importWith(response => sendCompletion(response, JSON.stringify(answer)));

describe('the request to the language model', () => {
  it('is a chat completion with the model, the key and the text', async () => {
    await importWithAnswer({});
    expect(lastRequest).toMatchObject({
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer test-key' },
      body: {
        model: 'test-model',
        messages: [{ role: 'system' }, { role: 'user', content: TEXT }],
        response_format: { type: 'json_schema' },
      },
    });
  });

  it('asks only for the blank fields of the mode', async () => {
    await importWithAnswer({});
    const keys = lastRequest.body.response_format.json_schema.schema.required;
    expect(['schoolDistrict', 'price', 'brand'].filter(key => keys.includes(key))).toEqual([
      'schoolDistrict',
    ]);
  });
});

describe('an answer of the language model', () => {
  it('fills a blank field, with its evidence as the span', async () => {
    const { fields, spans } = await importWithAnswer({
      schoolDistrict: '文澜',
      schoolDistrictEvidence: '能进文澜',
    });
    expect(fields).toEqual({ ...BUILT_IN_FIELDS, schoolDistrict: '文澜' });
    expect(TEXT.slice(...spans.schoolDistrict)).toBe('能进文澜');
  });

  it.each([
    ['replaces a built-in value', { price: 1_000_000, priceEvidence: '350万' }],
    ['has no evidence', { orientation: 'S' }],
    ['has blank evidence', { orientation: 'S', orientationEvidence: ' ' }],
    ['quotes evidence that is not in the text', { orientation: 'S', orientationEvidence: '朝南' }],
    [
      'gives a name that its evidence lacks',
      { communityName: '云上花园', communityNameEvidence: '云上那边' },
    ],
    [
      'has a value outside its enumeration',
      { orientation: 'sun', orientationEvidence: '冲着太阳' },
    ],
    ['has a value of another type', { areaSqm: '89', areaSqmEvidence: '3室2厅' }],
    ['contradicts a built-in value', { totalFloors: 10, totalFloorsEvidence: '十来层' }],
    ['belongs to another mode', { brand: '云上', brandEvidence: '云上' }],
  ])('is ignored where it %s', async (_name, answer) => {
    expect((await importWithAnswer(answer)).fields).toEqual(BUILT_IN_FIELDS);
  });
});

describe('the built-in result', () => {
  const validContent = JSON.stringify({ orientation: 'S', orientationEvidence: '冲着太阳' });

  it.each([
    ['answers 500', response => response.writeHead(500).end('overloaded')],
    ['drops the connection', response => response.destroy()],
    ['answers with HTML', response => response.end('<html>')],
    ['answers without choices', response => response.end('{"choices":[]}')],
    ['writes content that is not JSON', response => sendCompletion(response, 'Sure!')],
    ['writes JSON that is not an object', response => sendCompletion(response, 'null')],
    ['runs out of tokens', response => sendCompletion(response, validContent, 'length')],
    ['stalls after its headers', response => response.writeHead(200).write('{')],
  ])('is returned if the model %s', async (_name, modelBehaviour) => {
    expect((await importWith(modelBehaviour)).fields).toEqual(BUILT_IN_FIELDS);
  });
});

it('logs why the model failed, without what it wrote', async () => {
  await importWith(response => sendCompletion(response, `文澜 ${TEXT}`));
  const log = server.logLines.join('');
  expect(log).toContain('malformed response');
  expect(log).not.toContain('文澜');
});
