import { Asset } from 'expo-asset';
import { files } from './files.js';

export default function HtmlView({ html, label }) {
  return <iframe title={label} srcDoc={html} sandbox="" style={{ flex: 1, border: 0 }} />;
}

HtmlView.readFontUrl = async (fontModule) =>
  `data:font/ttf;base64,${await files.readBase64(Asset.fromModule(fontModule).uri)}`;
