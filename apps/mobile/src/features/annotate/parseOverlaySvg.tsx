import type { ReactNode } from 'react';
import { parse, Text, TSpan, type JsxAST, type TextProps, type XmlAST } from 'react-native-svg';

const ENTITY_CHARACTERS: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
};

/** The parser's `Tag` must accept the props of every element, and `object` admits them all. */
type LabelLineProps = object & { children?: unknown; inlineSize?: TextProps['inlineSize'] };

/**
 * The library's parser leaves entities undecoded. It also nests the text one level below
 * `inlineSize`, without which a phone draws Arabic or Hindi as separate, unordered glyphs.
 */
function LabelLine({ children, inlineSize, ...props }: LabelLineProps): ReactNode {
  const text = String(children).replace(
    /&#?\w+;/g,
    (entity) => ENTITY_CHARACTERS[entity] ?? entity,
  );
  return (
    <Text {...props}>{inlineSize ? <TSpan inlineSize={inlineSize}>{text}</TSpan> : text}</Text>
  );
}

function replaceTextElements(root: XmlAST): XmlAST {
  const children = root.children.map((child) =>
    typeof child !== 'string' && child.tag === 'text' ? { ...child, Tag: LabelLine } : child,
  );
  return { ...root, children };
}

/** Parses a document from `buildOverlaySvg` for `SvgAst`. */
export function parseOverlaySvg(overlaySvg: string): JsxAST | null {
  return parse(overlaySvg, replaceTextElements);
}
