export { default as mail } from './mail.js';
