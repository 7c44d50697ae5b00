import sharp, { type Sharp } from 'sharp';
import { selectGroups, serializeSvg, type SvgElement } from './svg-element.ts';

const ICON_SIZE = 1024;
const NOTIFICATION_ICON_SIZE = 96;
/** An Android launcher shows the central 72 of the 108 dp of an adaptive icon. */
const ADAPTIVE_MARGIN = ICON_SIZE / 4;
/** Fits the kite inside the 66 dp safe zone of an adaptive icon. */
const ADAPTIVE_VIEW_BOX = '-330 -340 1680 1680';
const NOTIFICATION_VIEW_BOX = '50 70 800 800';
const ROUNDED_MASK = `<svg width="${ICON_SIZE}" height="${ICON_SIZE}"><rect width="100%" height="100%" rx="22%"/></svg>`;

function renderSvg(svg: SvgElement, attributes: SvgElement['attributes'] = {}): Sharp {
  return sharp(Buffer.from(serializeSvg({ ...svg, attributes: { ...svg.attributes, ...attributes } })));
}

/** Sets every color channel to its maximum and keeps the alpha channel. */
function convertToWhite(image: Sharp): Sharp {
  return image.linear(0, 255);
}

/** Returns the images by file name. */
export function renderAppIcons(svg: SvgElement): Record<string, Sharp> {
  const kite = selectGroups(svg, ['kite']);
  const margins = { top: ADAPTIVE_MARGIN, right: ADAPTIVE_MARGIN, bottom: ADAPTIVE_MARGIN, left: ADAPTIVE_MARGIN };
  return {
    'app-icon.png': renderSvg(svg).removeAlpha(),
    'splash.png': renderSvg(svg).composite([{ input: Buffer.from(ROUNDED_MASK), blend: 'dest-in' }]),
    'adaptive-background.png': renderSvg(selectGroups(svg, ['background'])).extend({ ...margins, extendWith: 'copy' }),
    'adaptive-foreground.png': renderSvg(kite, { viewBox: ADAPTIVE_VIEW_BOX }),
    'adaptive-monochrome.png': convertToWhite(renderSvg(kite, { viewBox: ADAPTIVE_VIEW_BOX })),
    'notification.png': convertToWhite(renderSvg(kite, { viewBox: NOTIFICATION_VIEW_BOX })).resize(
      NOTIFICATION_ICON_SIZE,
    ),
  };
}
