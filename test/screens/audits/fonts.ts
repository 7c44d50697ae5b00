import type { CDPSession } from '@playwright/test';

/** The app leaves emoji, which only users type, to the system. */
const EMOJI_FONT_PATTERN = /Emoji/;
const TEXT_NODE_TYPE = 3;

interface DomNode {
  nodeId: number;
  nodeType: number;
  nodeValue: string;
  children?: DomNode[];
}

function listTextElements({ nodeId, children = [] }: DomNode): { nodeId: number; text: string }[] {
  const text = children.map((child) => (child.nodeType === TEXT_NODE_TYPE ? child.nodeValue : '')).join('');
  return [...(text.trim() === '' ? [] : [{ nodeId, text }]), ...children.flatMap(listTextElements)];
}

/** Lists the text that has a glyph from a system font. On a phone, that glyph may be missing. */
export async function listFallbackFonts(devTools: CDPSession): Promise<string[]> {
  const { root } = await devTools.send('DOM.getDocument', { depth: -1 });
  await devTools.send('CSS.enable');
  const faults = await Promise.all(
    listTextElements(root).map(async ({ nodeId, text }) => {
      // The request fails for an element that has been removed since, such as a toast.
      const { fonts } = await devTools.send('CSS.getPlatformFontsForNode', { nodeId }).catch(() => ({ fonts: [] }));
      return fonts
        .filter(({ isCustomFont, familyName }) => !isCustomFont && !EMOJI_FONT_PATTERN.test(familyName))
        .map(({ familyName, glyphCount }) => `fallback font ${familyName} for ${glyphCount} glyphs: ${text}`);
    }),
  );
  await devTools.send('CSS.disable');
  await devTools.send('DOM.disable');
  return faults.flat();
}
