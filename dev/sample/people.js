import { foldText } from '@tallydoor/functions/domain/text.js';
import { STAFF_EMAIL } from './logins.js';

const WEEK = [1, 2, 3, 4, 5];

export const TEMPLATES = {
  early: {
    name: 'Early',
    type: 'morning',
    start: '06:00',
    end: '14:00',
    break_minutes: 30,
    break_mode: 'automatic',
  },
  shop: {
    name: 'Shop floor',
    type: 'morning',
    start: '09:00',
    end: '17:30',
    break_minutes: 30,
    break_mode: 'automatic',
  },
  late: { name: 'Late', type: 'evening', start: '14:00', end: '22:00' },
  night: {
    name: 'Night bake',
    type: 'night',
    start: '22:00',
    end: '06:00',
    break_minutes: 45,
    break_mode: 'automatic',
  },
};

const person = (name, branch, hourly_rate, rota, extras) => ({
  name,
  branch,
  rota,
  email: `${foldText(name).split(' ')[0]}@example.com`,
  pay: { hourly_rate },
  ...extras,
});

/** `rota` gives the weekdays on which someone works each template. */
export const PEOPLE = [
  person(
    'Sam Okafor',
    'Harbour',
    14.5,
    { shop: [1, 2, 3], late: [4], night: [5] },
    { email: STAFF_EMAIL },
  ),
  person('Zoë O’Neill', 'Harbour', 15.25, { early: [1, 2, 3, 6, 7] }),
  person(
    'Priya Raman',
    'Harbour',
    17,
    { shop: WEEK },
    { pay: { hourly_rate: 17, base_salary: 2900 } },
  ),
  person('Tomás Ferreira', 'Harbour', 16.4, { night: [1, 2, 3, 4, 7] }),
  person('Hana Kowalska', 'Harbour', 13.8, { late: [3, 4, 5, 6, 7] }),
  person('Şule Işık', 'Old Town', 15, { early: WEEK }),
  person('Daniel Mensah', 'Old Town', 13.8, { late: [1, 2, 3], shop: [5, 6] }),
];
