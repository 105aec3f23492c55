import { screen } from '@testing-library/react-native';

const TEXT_PROPS = ['accessibilityLabel', 'aria-label', 'accessibilityHint', 'placeholder'];

function collectStrings(node): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  const labels = TEXT_PROPS.map((name) => node.props[name]).filter(Boolean);
  return [...labels, ...node.children.flatMap(collectStrings)];
}

/** Returns every rendered text and label, hidden ones included. */
export function getRenderedStrings(): string[] {
  return [...new Set(collectStrings(screen.root))];
}

/** Returns the messages of a nested translation object by their dotted keys. */
export function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}
