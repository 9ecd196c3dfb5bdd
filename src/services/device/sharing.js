import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

// Neither call reveals whether the user went on to post, so sharing never marks anything published.
export const sharing = {
  shareText: (text) => Share.share({ message: text }),
  shareFile: ({ uri, mimeType }) => Sharing.shareAsync(uri, { mimeType }),
};
