import { randomUUID } from 'expo-crypto';
import { sideServer } from './stackAddress';

/** PushChannel's local version: asks the side server for pushes, which the app shows as banners. */
export function createLocalPush() {
  const token = `local:${randomUUID()}`;
  let delivered = 0;

  async function collect(handler) {
    const pushes = await (await fetch(`${sideServer}/push/${token}`)).json();
    pushes.slice(delivered).forEach(({ notice }) => handler({ notice, wasTapped: false }));
    delivered = Math.max(delivered, pushes.length);
  }

  return {
    register: async () => token,
    onReceive(handler) {
      const timer = setInterval(() => collect(handler).catch(() => {}), 1000);
      return () => clearInterval(timer);
    },
  };
}
