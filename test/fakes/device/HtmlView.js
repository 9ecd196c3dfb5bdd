import { Text } from 'react-native';

/** Shows the HTML source as text, so a test can assert on it with toHaveTextContent. */
export default function HtmlView({ html, label }) {
  return <Text aria-label={label}>{html}</Text>;
}
