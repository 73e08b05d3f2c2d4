import { deleting, saving } from '../core/plainRecords.js';
import { templateInput } from '../domain/inputs/shifts.js';

export const saveTemplate = saving('templates', templateInput);

export const deleteTemplate = deleting('templates');
