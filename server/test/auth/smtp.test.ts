import { expect, it } from 'vitest';
import { createSmtpMailer } from '../../src/auth/mailer';
import { matchError } from '../support/fixtures';
import { startSmtpServer } from '../support/smtpServer';
import { generateEmail, startTestServer } from '../support/testServer';

const server = await startTestServer();

async function connectTo(smtpUrl) {
  const mailer = createSmtpMailer(smtpUrl, '住行记 <no-reply@example.test>');
  const { client } = await server.startCopy({ dependencies: { mailer } });
  return body => client.post('/auth/request').send(body);
}

async function connectToStoppedServer() {
  const smtp = await startSmtpServer();
  await smtp.stop();
  return connectTo(smtp.url);
}

it('signs in with the code that arrives by SMTP', async () => {
  const smtp = await startSmtpServer();
  const requestCode = await connectTo(smtp.url);
  const email = generateEmail();
  await requestCode({ email }).expect(204);

  const [mail] = smtp.mails;
  expect([mail.from.value[0].name, mail.to.text]).toEqual(['住行记', email]);
  const [code] = mail.text.match(/\d{6}/);
  await server.client.post('/auth/verify').send({ email, code }).expect(200);
});

it.each([
  [undefined, '登录验证码'],
  ['zh', '登录验证码'],
  ['en', 'is your Zhuxing sign-in code'],
])('writes the mail in the language %s', async (language, expectedSubject) => {
  const smtp = await startSmtpServer();
  const requestCode = await connectTo(smtp.url);
  await requestCode({ email: generateEmail(), language }).expect(204);
  expect(smtp.mails[0].subject).toContain(expectedSubject);
});

it('authenticates with the credentials in SMTP_URL', async () => {
  const smtp = await startSmtpServer({
    authOptional: false,
    allowInsecureAuth: true,
    onAuth: ({ password }, _session, callback) =>
      password === 'p@ss' ? callback(null, { user: 'zhuxing' }) : callback(new Error('Refused')),
  });
  const requestCode = await connectTo(smtp.url.replace('//', '//zhuxing:p%40ss@'));
  await requestCode({ email: generateEmail() }).expect(204);
});

it('says so when the mail server has no such recipient', async () => {
  const smtp = await startSmtpServer({
    onRcptTo: (_address, _session, callback) => callback(new Error('No such mailbox')),
  });
  const requestCode = await connectTo(smtp.url);
  await requestCode({ email: generateEmail() }).expect(matchError(422, 'emailRejected'));
});

it('answers 503 while SMTP is down, without using up the codes of the hour', async () => {
  const requestCode = await connectToStoppedServer();
  const email = generateEmail();
  for (let attempt = 0; attempt < 6; attempt++) {
    await requestCode({ email }).expect(matchError(503, 'mailUnavailable'));
  }
});

it('answers 503 when the mail server never greets', async () => {
  const smtp = await startSmtpServer({ onConnect: () => {}, closeTimeout: 1 });
  const requestCode = await connectTo(smtp.url);
  await requestCode({ email: generateEmail() }).expect(matchError(503, 'mailUnavailable'));
});

it('keeps the earlier code valid when a resend fails', async () => {
  const email = generateEmail();
  await server.client.post('/auth/request').send({ email }).expect(204);
  const requestCode = await connectToStoppedServer();
  await requestCode({ email }).expect(503);

  const { code } = server.mailer.findLastMail(email);
  await server.client.post('/auth/verify').send({ email, code }).expect(200);
});
