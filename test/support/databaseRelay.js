import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { Firestore } from 'firebase-admin/firestore';
import { LOOPBACK, PROJECT_ID } from '../../dev/addresses.js';
import { layout } from './layout.js';

/** A database client whose connection to the emulator can be cut and restored. */
export async function databaseRelay() {
  const sockets = new Set();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(layout.ports.firestore, LOOPBACK), socket, () =>
      sockets.delete(socket),
    );
  });
  const listen = (port) => once(server.listen(port, LOOPBACK), 'listening');
  await listen(0);
  const { port } = server.address();

  // The SDK takes the emulator's address from here, and from no setting.
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${port}`;
  const db = new Firestore({ projectId: PROJECT_ID });
  Object.assign(process.env, layout.env);

  function cut() {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  }
  return { db, cut, restore: () => listen(port) };
}
