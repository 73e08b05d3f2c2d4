import { PATIENCE } from '@tallydoor/functions/domain/patience';
import { refuse } from '@tallydoor/functions/domain/refusal';
import { httpsCallableFromURL } from 'firebase/functions';
import { createAccountService } from './account.service';
import { createDatabaseService } from './database.service';
import { postWithProgress } from './upload.service';

/** All that the app asks of Firebase. */
export function createBackend({ auth, db, functions, functionsUrl }) {
  const account = createAccountService(auth);
  return {
    ...account,
    ...createDatabaseService(db),

    /** Gives the function's reply, which may be a refusal: `{ error }`. */
    async call(name, input, { timeout = PATIENCE.usual, onProgress } = {}) {
      // The SDK would go on without a token if it could not renew one.
      const idToken = await account.refreshToken({ force: false });
      const url = `${functionsUrl}/api-${name}`;
      const reply = onProgress
        ? postWithProgress(url, input, { idToken, timeout, onProgress })
        : httpsCallableFromURL(functions, url, { timeout })(input).then(({ data }) => data);
      return reply.catch(() => refuse('no-answer'));
    },
  };
}
