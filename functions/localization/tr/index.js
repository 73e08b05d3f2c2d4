export { default as leaveTypes } from './leaveTypes.js';
export { default as mail } from './mail.js';
export { default as notices } from './notices.js';
export { default as staffList } from './staffList.js';
