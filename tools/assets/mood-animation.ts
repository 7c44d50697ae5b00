import type { Mood } from '@wellness/domain';
import { createMasks, createShapeGroup } from './lottie-shapes.ts';
import { createTransform, type Motion } from './lottie-transform.ts';
import { MOOD_LOOPS } from './mood-loops.ts';
import type { SvgElement } from './svg-element.ts';

const FRAME_RATE = 30;
const ARTWORK_SIZE = 120;
/** Space on each side for motion beyond the artwork. MoodCharacter offsets the same 10%. */
const MARGIN = 12;
const NULL_LAYER = 3;
const SHAPE_LAYER = 4;

/** Only a layer can have a mask, so each nested group becomes a layer above the shapes of its parent. */
function flattenGroups(group: SvgElement): SvgElement[] {
  const shapes = group.children.filter((child) => child.tagName !== 'g');
  const nestedGroups = group.children.filter((child) => child.tagName === 'g');
  return [{ ...group, children: shapes }, ...nestedGroups.flatMap(flattenGroups)];
}

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(3)) : value;
}

/**
 * Returns Lottie JSON with only features that lottie-ios and lottie-android both support: paths, fills, strokes,
 * linear gradients, additive masks, parenting, and keyframes for position, scale, rotation and opacity.
 */
export function createMoodAnimation(mood: Mood, svg: SvgElement): string {
  const { durationMs, characterMotions, motionByGroupId } = MOOD_LOOPS[mood];
  const frameCount = (durationMs * FRAME_RATE) / 1000;
  const timing = { ip: 0, op: frameCount, st: 0, sr: 1 };

  const parentMotions: Motion[] = [{ translation: [[MARGIN, MARGIN]] }, ...characterMotions];
  const parentLayers = parentMotions.map((motion, index) => ({
    ty: NULL_LAYER,
    nm: 'character',
    parent: index === 0 ? undefined : index,
    ks: createTransform(motion, frameCount),
  }));

  const shapeLayers = svg.children
    .filter((child) => child.tagName === 'g')
    .flatMap((topLevelGroup) =>
      flattenGroups(topLevelGroup).map((group) => {
        const groupId = String(topLevelGroup.attributes.id);
        const masks = createMasks(svg, group);
        return {
          ty: SHAPE_LAYER,
          nm: groupId,
          parent: parentLayers.length,
          ks: createTransform(motionByGroupId[groupId], frameCount),
          ...(masks.length > 0 && { hasMask: true, masksProperties: masks }),
          shapes: group.children.map((element) => createShapeGroup(svg, element)).reverse(),
        };
      }),
    );

  // SVG paints its first element at the back; Lottie paints its first layer or shape at the front.
  const layers = [...parentLayers, ...shapeLayers]
    .map((layer, index) => ({ ...layer, ...timing, ind: index + 1 }))
    .reverse();
  const size = ARTWORK_SIZE + 2 * MARGIN;
  return JSON.stringify(
    { v: '5.7.0', nm: mood, fr: FRAME_RATE, ip: 0, op: frameCount, w: size, h: size, ddd: 0, assets: [], layers },
    roundNumber,
  );
}
