export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface MeasuredText {
  text: string;
  /** Part of it is outside an ancestor that hides its overflow and does not scroll. */
  isClipped: boolean;
  hasEllipsis: boolean;
  /** Words that continue on the next line. */
  splitWords: string[];
  /** The lines that are on screen and not behind an opaque element. */
  visibleLines: Box[];
}

/** Runs in the page, so it can use nothing from this module. Measures every text node that is rendered. */
export function measureTextNodes(): MeasuredText[] {
  const TOLERANCE_PX = 2;

  /** A line's box includes leading that holds no glyph, so it is reduced to a fraction of the font size. */
  function listLines(node: Text, fontSize: number, start = 0, end = node.length): Box[] {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()]
      .filter(({ width }) => width > fontSize / 3)
      .map(({ left, right, top, height }) => {
        const middle = top + height / 2;
        return { left, right, top: middle - fontSize * 0.4, bottom: middle + fontSize * 0.4 };
      });
  }

  /** Starts with element itself. */
  function listAncestors(element: Element | null): Element[] {
    return element === null ? [] : [element, ...listAncestors(element.parentElement)];
  }

  function isClippedOnAxis(element: Element, line: Box, axis: 'overflowX' | 'overflowY'): boolean {
    const [start, end] = axis === 'overflowX' ? (['left', 'right'] as const) : (['top', 'bottom'] as const);
    for (const ancestor of listAncestors(element)) {
      const overflow = getComputedStyle(ancestor)[axis];
      if (overflow === 'auto' || overflow === 'scroll') return false;
      // A web page must not scroll sideways.
      const isBoundary = overflow !== 'visible' || (ancestor === document.documentElement && axis === 'overflowX');
      const box = ancestor.getBoundingClientRect();
      if (isBoundary && Math.max(box[start] - line[start], line[end] - box[end]) > TOLERANCE_PX) return true;
    }
    return false;
  }

  function isLineVisible(element: Element, line: Box): boolean {
    const stack = document.elementsFromPoint((line.left + line.right) / 2, (line.top + line.bottom) / 2);
    const isInView = listAncestors(element).every(
      (ancestor) => getComputedStyle(ancestor).overflow === 'visible' || stack.includes(ancestor),
    );
    const stackIndex = stack.findIndex((layer) => layer.contains(element));
    const isTransparent = (cover: Element) => getComputedStyle(cover).backgroundColor === 'rgba(0, 0, 0, 0)';
    return isInView && stackIndex !== -1 && stack.slice(0, stackIndex).every(isTransparent);
  }

  function hasEllipsis(element: Element): boolean {
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    return textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
  }

  function measureTextNode(node: Text, element: Element): MeasuredText {
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    const lines = listLines(node, fontSize);
    // An e-mail address or a URL may wrap anywhere.
    const prose = node.data.replace(/\S*(@|:\/\/)\S*/g, (address) => ' '.repeat(address.length));
    const splitWords = [...prose.matchAll(/[\p{L}\p{M}\p{N}\p{Cf}’]+/gu)].filter(({ 0: word, index }) => {
      const tops = listLines(node, fontSize, index, index + word.length).map(({ top }) => top);
      return Math.max(...tops) - Math.min(...tops) > fontSize / 2;
    });
    return {
      text: node.data,
      isClipped: lines.some(
        (line) => isClippedOnAxis(element, line, 'overflowX') || isClippedOnAxis(element, line, 'overflowY'),
      ),
      hasEllipsis: listAncestors(element).some(hasEllipsis),
      splitWords: splitWords.map(([word]) => word),
      visibleLines: lines.filter((line) => isLineVisible(element, line)),
    };
  }

  // elementsFromPoint skips an element without pointer events.
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('* { pointer-events: auto !important }');
  document.adoptedStyleSheets = [styleSheet];

  const measuredTexts: MeasuredText[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement;
    const isRendered = element?.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (element && isRendered && node.data.trim() !== '') measuredTexts.push(measureTextNode(node, element));
  }
  document.adoptedStyleSheets = [];
  return measuredTexts;
}
