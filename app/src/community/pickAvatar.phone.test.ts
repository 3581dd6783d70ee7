// From the image picker's native module, a stand-in, to the form that React Native would send.
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { pickAvatar } from './pickAvatar';

jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  launchImageLibraryAsync: (options) => mockPick(options),
}));
globalThis.FormData = PhoneFormData;

let library;

/** A HEIC photo stays HEIC unless iOS crops it, or Android compresses it. */
async function mockPick({ mediaTypes, allowsEditing, quality }) {
  if (!library || !mediaTypes.includes('images')) return { canceled: true, assets: null };
  const onIos = require('react-native').Platform.OS === 'ios';
  const format = (onIos ? allowsEditing : quality < 1) ? 'jpeg' : library.format;
  const asset = { uri: `file:///cache/picked.${format}`, mimeType: `image/${format}` };
  return { canceled: false, assets: [asset] };
}

test('a HEIC photo is sent as a cropped JPEG, read from its address', async () => {
  library = { format: 'heic' };
  expect((await pickAvatar()).getParts()).toMatchObject([
    {
      uri: 'file:///cache/picked.jpeg',
      headers: {
        'content-type': 'image/jpeg',
        'content-disposition': 'form-data; name="avatar"; filename="avatar"',
      },
    },
  ]);
});

test('closing the picker sends nothing', async () => {
  library = undefined;
  expect(await pickAvatar()).toBeNull();
});
