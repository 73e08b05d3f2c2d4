export { default as mail } from './mail.js';
export { default as notices } from './notices.js';
