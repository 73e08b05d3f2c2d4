// Serves what the stand-ins hold: the mailbox, the pushes, and a picture of the sample kiosk's screen.
import { once } from 'node:events';
import { escape } from 'es-toolkit';
import express from 'express';
import QRCode from 'qrcode';
import { codeOnScreen } from '../sample/actors.js';
import { SAMPLE_KIOSK_ID } from '../sample/logins.js';

const mailPage = (messages) => `<!doctype html>
<html lang="en">
<meta charset="utf-8"><meta http-equiv="refresh" content="10"><title>Tallydoor mailbox</title>
<style>
  body { font: 15px/1.4 system-ui; max-width: 40rem; margin: 2rem auto; background: #f4f5f7 }
  article { background: #fff; border-radius: 20px; padding: 4px 20px; margin: 12px 0 }
  pre { font: inherit; white-space: pre-wrap }
</style>
<h1>Mailbox</h1>
<p>Mail from the local server, newest first. None of it leaves this computer.</p>
${messages.map(mailCard).join('')}`;

const mailCard = ({ to, subject, text, sent_at }) => `<article>
  <h2>${escape(subject)}</h2>
  <p>To ${escape(to)}, ${new Date(sent_at).toLocaleString()}</p>
  <pre>${escape(text)}</pre>
</article>`;

const sampleKioskPicture = async (adapters) =>
  QRCode.toBuffer(await codeOnScreen(adapters, SAMPLE_KIOSK_ID), { scale: 6 });

export async function startSideServer(run, { host, ports }, adapters) {
  const server = express()
    .get('/', (_, response) => response.send(mailPage(adapters.mail.all().slice(-50).reverse())))
    .use((request, response, next) => {
      response.set('access-control-allow-origin', `http://${request.hostname}:${ports.app}`);
      next();
    })
    .get('/push/:token', ({ params }, response) =>
      response.json(adapters.push.sentTo(params.token)),
    )
    .get('/kiosk.png', async (_, response) =>
      response.type('png').send(await sampleKioskPicture(adapters)),
    )
    .listen(ports.mailbox, host);
  run.onStop(() => server.close());
  await once(server, 'listening');
}
