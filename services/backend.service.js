import { refuse } from '@tallydoor/functions/domain/refusal';
import { SECOND } from '@tallydoor/functions/domain/time';
import { httpsCallable } from 'firebase/functions';
import { createAccountService } from './account.service';
import { createDatabaseService } from './database.service';

/** All that the app asks of Firebase. */
export function createBackend({ auth, db, functions }) {
  const account = createAccountService(auth);
  return {
    ...account,
    ...createDatabaseService(db),

    /** Gives the function's reply, which may be a refusal: `{ error }`. */
    async call(name, input, { timeout = 30 * SECOND } = {}) {
      // The SDK would go on without a token if it could not renew one.
      await account.refreshToken({ force: false });
      const send = httpsCallable(functions, `api-${name}`, { timeout });
      const { data } = await send(input).catch(() => refuse('no-answer'));
      return data;
    },
  };
}
