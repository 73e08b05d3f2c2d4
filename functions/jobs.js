// Every scheduled job. Each is `job({ ...adapters, now })`, and safe to run twice or late.
export { deactivateLeavers } from './members/leavers.js';
