export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const layout = {
  screenPadding: 20,
  headerHeight: 44,
  tabBarHeight: 60,
  buttonHeight: 56,
  inputHeight: 56,
  /** Space below the focused input for its error message or counter. */
  inputClearance: 48,
  chipHeight: 40,
  listRowMinHeight: 56,
  minTouchTarget: 44,
  sceneHeight: 300,
  helpButton: { right: 16, height: 36 },
  maxContentWidth: 520,
} as const;

export const radii = { xs: 6, sm: 12, md: 16, lg: 24, sheet: 32, full: 999 } as const;

/** Buttons and cards have a smaller radius at the bottom-left corner. */
export const shapes = {
  button: { borderRadius: 28, borderBottomLeftRadius: radii.xs },
  card: { borderRadius: radii.lg, borderBottomLeftRadius: radii.xs },
} as const;

export const shadows = {
  paper: { boxShadow: '0 1px 2px #3A241026, 0 6px 14px #3A24101F' },
  book: { boxShadow: '0 2px 3px #2A180833, 8px 12px 22px #2A180840' },
  overlay: { boxShadow: '0 -8px 32px #0F1D2626' },
} as const;

/** Fades out the content that scrolls behind a pinned footer. It ends within that content's bottom padding. */
export function getFooterFadeStyle(backgroundColor: string): { backgroundColor: string; boxShadow: string } {
  return { backgroundColor, boxShadow: `0 -16px 8px -8px ${backgroundColor}` };
}

export const motion = {
  durationMs: {
    press: 90,
    fast: 160,
    standard: 260,
    slow: 420,
    pageTurn: 560,
    sceneCrossfade: 1200,
    skeletonPulse: 1400,
    toastVisible: 4000,
    toastVisibleWithScreenReader: 20_000,
    reducedMotionFade: 160,
  },
  easing: { standard: [0.2, 0, 0, 1], exit: [0.4, 0, 1, 1], sineInOut: [0.37, 0, 0.63, 1] },
  spring: {
    press: { damping: 22, stiffness: 420, mass: 1 },
    selection: { damping: 14, stiffness: 220, mass: 1 },
    sheet: { damping: 28, stiffness: 260, mass: 1 },
  },
  pressScale: 0.97,
  staggerMs: 40,
} as const;
