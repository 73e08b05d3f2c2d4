export const MOST_ATTACHMENTS = 3;
export const LARGEST_FILE = 10 * 1024 * 1024;

export const PDF = 'application/pdf';
export const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/heic', 'image/heif'];
