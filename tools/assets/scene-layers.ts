import { findElementById, selectGroups, serializeSvg, type SvgElement } from './svg-element.ts';

/** The sky and contentEdge groups are in no layer, because the Scene component draws them. */
const GROUP_IDS_BY_LAYER = {
  background: ['sun', 'stars', 'moon'],
  clouds: ['clouds'],
  kite: ['kite'],
  foreground: ['distantKites', 'birds', 'distantHills', 'houses', 'ground', 'foliage'],
};

/** Splits a scene into the SVG documents that move independently. */
export function splitSceneLayers(svg: SvgElement): { layerName: string; svgText: string }[] {
  return Object.entries(GROUP_IDS_BY_LAYER)
    .filter(([, groupIds]) => groupIds.some((id) => findElementById(svg, id)))
    .map(([layerName, groupIds]) => ({ layerName, svgText: serializeSvg(selectGroups(svg, groupIds)) }));
}
