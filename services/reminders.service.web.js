// A closed page cannot ring. In a browser, reminders reach the open app and the inbox.
export const noticePermission = { get: async () => ({ status: 'unavailable' }) };

export async function scheduleReminders() {}
