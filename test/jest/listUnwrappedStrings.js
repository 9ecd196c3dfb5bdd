import { screen } from '@testing-library/react-native';

function listInNode(node) {
  if (node.type === 'Text') return [];
  return (node.children ?? []).flatMap((child) =>
    typeof child === 'string' ? [`"${child}" in <${node.type}>`] : listInNode(child),
  );
}

/** Lists the rendered strings outside a Text. A phone rejects them, but the test renderer does not. */
export function listUnwrappedStrings() {
  return [screen.toJSON()].flat().flatMap(listInNode);
}
