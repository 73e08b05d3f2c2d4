import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const SHARED = 'shared';
// The pickers leave their copies of what was chosen in the other two.
const CACHE_FOLDERS = [SHARED, 'DocumentPicker', 'ImagePicker'];

export const sizeOf = ({ uri }) => new File(uri).size;

export const readBase64 = ({ uri }) => new File(uri).base64();

/** Writes `text`, or `data` in base64, to a file and opens the share sheet with it. */
export async function shareFile({ name, mime, text, data }) {
  const file = new File(Paths.cache, SHARED, name);
  file.create({ intermediates: true, overwrite: true });
  // Text goes as bytes, so that no native string conversion drops a byte order mark.
  if (data) file.write(data, { encoding: 'base64' });
  else file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}

export function forgetFiles() {
  for (const name of CACHE_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
