import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../../common/limits';
import { startTestServer } from '../support/testServer';
import { SALE_TEXT } from '../../dev/sampleTexts';

const server = await startTestServer();
const { client } = await server.createUser();

describe('POST /import', () => {
  it('returns each field with its span', async () => {
    const { body } = await client
      .post('/import')
      .send({ mode: 'buy', text: '三室两厅 350w' })
      .expect(200);
    expect(body).toEqual({
      fields: { layoutRooms: 3, layoutHalls: 2, price: 3_500_000 },
      spans: { layoutRooms: [0, 4], layoutHalls: [0, 4], price: [5, 9] },
    });
  });

  it('returns no fields for text that is not a listing', async () => {
    await client
      .post('/import')
      .send({ mode: 'car', text: '你好' })
      .expect(200, { fields: {}, spans: {} });
  });

  it('answers 402 without Pro', async () => {
    const user = await server.createUser({ isPro: false });
    await user.client.post('/import').send({ mode: 'buy', text: SALE_TEXT }).expect(402);
  });

  it('accepts text of the maximum length', async () => {
    const text = SALE_TEXT.padStart(LIMITS.importTextLength, '好\n');
    const { body } = await client.post('/import').send({ mode: 'buy', text }).expect(200);
    expect(body.fields.price).toBe(3_780_000);
  });

  it('refuses longer text, and names the limit', async () => {
    const text = '好'.repeat(LIMITS.importTextLength + 1);
    const { body } = await client.post('/import').send({ mode: 'buy', text }).expect(400);
    expect(body.message).toContain('8000');
  });

  it('writes the text to no log line', async () => {
    await client.post('/import').send({ mode: 'buy', text: SALE_TEXT }).expect(200);
    expect(server.logLines.join('')).not.toContain('西溪云庐');
  });

  it('writes the text to no table', async () => {
    await client.post('/import').send({ mode: 'buy', text: SALE_TEXT }).expect(200);
    const { rows } =
      await sql`select schema_to_xml(current_schema(), true, false, '')::text as dump`.execute(
        server.database,
      );
    expect(rows[0].dump).not.toContain('西溪云庐');
  });
});
