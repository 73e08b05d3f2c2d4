import { currentSpell } from './employment.js';

export const NO_LOGIN = {
  auth_user_id: null,
  tokens_valid_from: 0,
  invited_at: null,
  push_token: null,
};

export const NO_DEVICE = { bound_device_id: null, bound_device_name: null };

export const USUAL_WEEK = { weekdays: [1, 2, 3, 4, 5], minutes: 480 };

export const newMember = ({ joined, left = null, ...details }) => ({
  role: 'staff',
  branch_id: null,
  device_lock: false,
  usual_week: USUAL_WEEK,
  pay: [{ from: joined, hourly_rate: 0, base_salary: null }],
  ...details,
  spells: [{ joined, left }],
  active: true,
  leaves_at: null,
  ...NO_LOGIN,
  ...NO_DEVICE,
});

/** A manager who can sign in and is not leaving. Every company keeps one. */
export const isLastingManager = (member) =>
  member.role === 'manager' &&
  member.active &&
  member.auth_user_id !== null &&
  currentSpell(member).left === null;

export const awaitsLogin = (member) => member.active && member.auth_user_id === null;

export const isUninvited = (member) => awaitsLogin(member) && member.invited_at === null;
