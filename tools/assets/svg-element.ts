import { readFile } from 'node:fs/promises';
import { parse, type Node } from 'svg-parser';

export interface SvgElement {
  tagName: string;
  attributes: Record<string, string | number>;
  children: SvgElement[];
}

function convertNodes(nodes: (Node | string)[]): SvgElement[] {
  return nodes
    .filter((node) => typeof node !== 'string' && node.type === 'element')
    .map(({ tagName = '', properties = {}, children }) => ({
      tagName,
      attributes: properties,
      children: convertNodes(children),
    }));
}

export async function readSvgFile(filePath: string): Promise<SvgElement> {
  const [root] = convertNodes(parse(await readFile(filePath, 'utf8')).children);
  if (!root) throw new Error(`No root element in filePath=${filePath}`);
  return root;
}

export function serializeSvg({ tagName, attributes, children }: SvgElement): string {
  const attributeText = Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${value}"`)
    .join('');
  if (children.length === 0) return `<${tagName}${attributeText}/>`;
  return `<${tagName}${attributeText}>${children.map(serializeSvg).join('')}</${tagName}>`;
}

export function findElementById(element: SvgElement, id: string): SvgElement | undefined {
  if (element.attributes.id === id) return element;
  return element.children.map((child) => findElementById(child, id)).find((match) => match !== undefined);
}

/** Returns a copy of element without the groups that have an id outside groupIds. */
export function selectGroups(element: SvgElement, groupIds: string[]): SvgElement {
  const children = element.children
    .filter(({ tagName, attributes: { id } }) => tagName !== 'g' || id === undefined || groupIds.includes(String(id)))
    .map((child) => selectGroups(child, groupIds));
  return { ...element, children };
}
