import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../../PhotoPicker';
import { readExifPosition } from './readExifPosition';

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    // A size or quality option would re-encode the photo without its EXIF data.
    const { didCancel, errorCode, errorMessage, assets } =
      await launchImageLibrary({
        mediaType: 'photo',
        // Otherwise iOS can deliver HEIC data labeled as JPEG.
        assetRepresentationMode: 'compatible',
      });
    if (didCancel) {
      return null;
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
      throw new Error(
        `launchImageLibrary returned no photo: errorCode "${errorCode}", errorMessage "${errorMessage}"`
      );
    }
    return { uri, position: await readExifPosition(uri) };
  },
};
