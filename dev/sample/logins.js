export const PASSWORD = 'open-sesame';
export const MANAGER_EMAIL = 'maya@example.com';
export const STAFF_EMAIL = 'sam@example.com';
export const SAMPLE_KIOSK_ID = 'sample-kiosk';
