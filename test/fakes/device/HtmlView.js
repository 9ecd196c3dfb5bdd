export default function HtmlView() {
  return null;
}
