import { noInput } from '../domain/inputs/common.js';
import { anyone } from './access.js';

/** Raise this with any change that older apps cannot follow. */
const MINIMUM_APP_VERSION = '1.0.0';

export const getServerStatus = {
  access: anyone,
  input: noInput,
  handle: () => ({ minimum_app_version: MINIMUM_APP_VERSION }),
};
