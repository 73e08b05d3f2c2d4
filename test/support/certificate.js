import { generate } from 'selfsigned';
import { LOOPBACK } from '../../dev/addresses.js';

/** A fresh certificate for a server on loopback. Only a client that is handed it trusts it. */
export async function loopbackCertificate() {
  const extensions = [{ name: 'subjectAltName', altNames: [{ type: 7, ip: LOOPBACK }] }];
  const made = await generate([{ name: 'commonName', value: LOOPBACK }], {
    algorithm: 'sha256',
    extensions,
  });
  return { key: made.private, cert: made.cert };
}
