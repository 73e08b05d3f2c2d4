import { LARGEST_FILE } from '@tallydoor/functions/domain/attachments';
import { refuse } from '@tallydoor/functions/domain/refusal';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { readBase64, sizeOf } from './files.service';

const PHOTO = {
  mediaTypes: ['images'],
  quality: 0.7,
  // An iPhone then hands over a JPEG, which every browser can show, in place of its HEIC.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** Gives `{ name, data }` with the content in base64, or null if the person chose nothing. */
async function contentOf(picking) {
  const { assets } = await picking;
  const [asset] = assets ?? [];
  if (!asset) return null;
  if (sizeOf(asset) > LARGEST_FILE) refuse('file-too-large');
  return {
    name: asset.name ?? asset.fileName ?? asset.uri.split('/').at(-1),
    data: await readBase64(asset),
  };
}

export async function takePhoto() {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) refuse('camera-denied');
  return contentOf(ImagePicker.launchCameraAsync(PHOTO));
}

export const pickPhoto = () => contentOf(ImagePicker.launchImageLibraryAsync(PHOTO));

export const pickDocument = (type = '*/*') => contentOf(getDocumentAsync({ type, base64: false }));
