import type { DrawingStroke } from '@wellness/domain';
import { artworkColors, paperColors } from '../../ui/colors';

type DrawingTool = DrawingStroke['tool'] | 'eraser';

export const BRUSH_SIZES = ['thin', 'medium', 'thick'] as const;
type BrushSize = (typeof BRUSH_SIZES)[number];

export const INKS = [
  { name: 'blue', color: paperColors.text },
  { name: 'coral', color: artworkColors.coral },
  { name: 'yellow', color: artworkColors.marigold },
  { name: 'green', color: '#54B5A0' },
  { name: 'pink', color: artworkColors.pink },
  { name: 'brown', color: '#A9693A' },
] as const;

export interface Brush {
  tool: DrawingTool;
  size: BrushSize;
  color: string;
}

export const DEFAULT_BRUSH: Brush = { tool: 'pen', size: 'medium', color: paperColors.text };

const WIDTHS_BY_TOOL: Record<DrawingTool, Record<BrushSize, number>> = {
  pen: { thin: 2, medium: 4, thick: 8 },
  marker: { thin: 10, medium: 18, thick: 30 },
  eraser: { thin: 10, medium: 22, thick: 44 },
};

export function getBrushWidth({ tool, size }: Brush): number {
  return WIDTHS_BY_TOOL[tool][size];
}
