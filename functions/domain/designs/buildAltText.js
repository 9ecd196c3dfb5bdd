const endSentence = (text) => (/[.!?…"”。]$/.test(text) ? text : `${text}.`);

/** Returns a scene's words as sentences. A layer that starts in lower case continues the one before. */
export function buildAltText({ elements, readingOrder }) {
  const textElements = readingOrder.flatMap((id) =>
    elements.filter((element) => element.id === id),
  );
  const texts = textElements.map(({ text }) =>
    text
      .trim()
      .replace(/\s*\n\s*/g, ', ')
      .replace(/([.,!?:]),/g, '$1'),
  );
  const isContinued = (index) => /^\p{Ll}+ /u.test(texts[index + 1] ?? '');
  return texts.map((text, index) => (isContinued(index) ? text : endSentence(text))).join(' ');
}
