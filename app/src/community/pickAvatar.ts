import { launchImageLibraryAsync } from 'expo-image-picker';
import { LIMITS, PICTURE_TOO_LARGE } from '@core/community';

/** Opens the system's picker, which needs no permission. Answers the upload, or null if cancelled. */
export async function pickAvatar(): Promise<FormData | null> {
  // Cropping also makes iOS hand over a JPEG in place of HEIC.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.8,
  });
  if (!assets?.[0]) return null;
  const { file, uri, mimeType } = assets[0];
  if (file && file.size > LIMITS.avatarBytes) throw new Error(PICTURE_TOO_LARGE);
  const form = new FormData();
  // A browser sends the file itself; React Native reads it from its address.
  const part = file ?? { uri, name: 'avatar', type: mimeType ?? 'image/jpeg' };
  form.append('avatar', part as Blob);
  return form;
}
