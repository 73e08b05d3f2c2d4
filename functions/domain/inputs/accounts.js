import { object } from 'yup';
import { LANGUAGES } from '../languages.js';
import { choice, email, newPassword, password, typedCode } from './fields.js';

export const MAILED_CODE_LENGTH = 8;

const code = typedCode(MAILED_CODE_LENGTH);

export const language = choice(LANGUAGES).default(LANGUAGES[0]);

export const signInInput = object({ email: email(), password: password() });

export const signUpInput = object({ email: email(), password: newPassword() });

export const signUpCodeInput = object({ language });

export const confirmationInput = object({ code });

export const resetCodeInput = object({ email: email(), language });

export const passwordByCodeInput = object({ email: email(), code, password: newPassword() });

export const passwordInput = object({ current: password() });

export const passwordChangeInput = passwordInput.shape({ password: newPassword() });

/** Naming the address keeps a stray empty call from deleting anything. */
export const loginDeletionInput = object({ email: email() });
