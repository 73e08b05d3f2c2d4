import { createTransport } from 'nodemailer';
import { SECOND } from '../domain/time.js';

const IMPLICIT_TLS_PORT = 465;

/**
 * Mail: `send({ to, subject, text })` resolves once a server has taken the message.
 * This one signs in over TLS, and sends nothing to a server that does not offer it.
 */
export function createSmtpMail({ host, port, user, password, from, tls, timeout = 10 * SECOND }) {
  const transport = createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: true,
    tls,
    auth: { user, pass: password },
    forceAuth: true,
    connectionTimeout: timeout,
    greetingTimeout: timeout,
    socketTimeout: timeout,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { address: to }, subject, text });
    },
  };
}
