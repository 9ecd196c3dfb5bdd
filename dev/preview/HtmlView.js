export default function HtmlView({ html, label }) {
  return <iframe title={label} srcDoc={html} sandbox="" style={{ flex: 1, border: 0 }} />;
}
