import { launchImageLibraryAsync } from 'expo-image-picker';
import { LIMITS } from '@core/community';
import { CodedError } from '@/failures/Failure';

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
  if (file && file.size > LIMITS.avatarBytes) {
    throw new CodedError('picture_too_large', {
      facts: { maxMegabytes: LIMITS.avatarBytes / 2 ** 20 },
    });
  }
  const form = new FormData();
  // A browser sends the file itself; React Native reads it from its address.
  const part = file ?? { uri, name: 'avatar', type: mimeType ?? 'image/jpeg' };
  form.append('avatar', part as Blob);
  return form;
}
