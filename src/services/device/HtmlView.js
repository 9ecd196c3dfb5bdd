import { WebView } from 'react-native-webview';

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
