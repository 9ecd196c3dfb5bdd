/** Delimits `text` as data in a prompt. Escaping "<" keeps the text from closing its element. */
export function wrapData(tagName, text) {
  return `<${tagName}>\n${text.replaceAll('<', '&lt;')}\n</${tagName}>`;
}
