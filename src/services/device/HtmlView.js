import { Asset } from 'expo-asset';
import { WebView } from 'react-native-webview';
import { files } from './files.js';

// WebView hands a URL outside originWhitelist to the system browser without asking
// onShouldStartLoadWithRequest, so every origin is listed and that callback does the refusing.
const ALL_ORIGINS = ['*'];

/** iOS reports the load of `html` itself, and of its anchors, as about:blank. */
const isOwnDocument = ({ url }) => url.startsWith('about:blank');

/** Shows a self-contained HTML document. It runs no script and follows no link. */
export default function HtmlView({ html, label }) {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isOwnDocument}
      javaScriptEnabled={false}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
    />
  );
}

/** Resolves to a data URI of the bundled TTF `fontModule`. The view cannot read the app's files. */
HtmlView.readFontUrl = async (fontModule) => {
  const [{ localUri }] = await Asset.loadAsync(fontModule);
  return `data:font/ttf;base64,${await files.readBase64(localUri)}`;
};
