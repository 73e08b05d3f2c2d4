import { object } from 'yup';
import { id } from './fields.js';

export const noInput = object({});

export const idInput = object({ id: id() });
