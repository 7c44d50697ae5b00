import type { HouseIcon } from 'phosphor-react-native/src/icons/House';

/** Any Phosphor icon component. */
export type Icon = typeof HouseIcon;
