import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import { waitForNativeViews } from './waitForNativeViews.js';

// Neither call reveals whether the user went on to post, so sharing never marks anything published.
// Both wait for a sheet that the same tap closed: iOS would present on top of it, and then dismiss
// the share sheet in its place.
export const sharing = {
  async shareText(text) {
    await waitForNativeViews();
    await Share.share({ message: text });
  },

  async shareFile({ uri, mimeType }) {
    await waitForNativeViews();
    await Sharing.shareAsync(uri, { mimeType });
  },
};
