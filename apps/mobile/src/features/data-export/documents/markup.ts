/** HTML or SVG that is safe to embed. */
export interface Markup {
  source: string;
}

type MarkupValue = Markup | string | number | null | undefined | false | MarkupValue[];

function serializeValue(value: MarkupValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value except other Markup, so that the user's text always stays text. */
export function renderMarkup(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: strings.map((text, index) => text + serializeValue(values[index])).join('') };
}
