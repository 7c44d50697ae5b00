import type { TimeOfDay } from '@wellness/domain';
import afternoonBackground from '../../assets/scenes/afternoon-background.svg';
import afternoonClouds from '../../assets/scenes/afternoon-clouds.svg';
import afternoonForeground from '../../assets/scenes/afternoon-foreground.svg';
import afternoonKite from '../../assets/scenes/afternoon-kite.svg';
import compactBackground from '../../assets/scenes/compact-background.svg';
import compactClouds from '../../assets/scenes/compact-clouds.svg';
import compactForeground from '../../assets/scenes/compact-foreground.svg';
import eveningBackground from '../../assets/scenes/evening-background.svg';
import eveningClouds from '../../assets/scenes/evening-clouds.svg';
import eveningForeground from '../../assets/scenes/evening-foreground.svg';
import eveningKite from '../../assets/scenes/evening-kite.svg';
import morningBackground from '../../assets/scenes/morning-background.svg';
import morningClouds from '../../assets/scenes/morning-clouds.svg';
import morningForeground from '../../assets/scenes/morning-foreground.svg';
import morningKite from '../../assets/scenes/morning-kite.svg';
import nightBackground from '../../assets/scenes/night-background.svg';
import nightClouds from '../../assets/scenes/night-clouds.svg';
import nightForeground from '../../assets/scenes/night-foreground.svg';
import welcomeBackground from '../../assets/scenes/welcome-background.svg';
import welcomeClouds from '../../assets/scenes/welcome-clouds.svg';
import welcomeForeground from '../../assets/scenes/welcome-foreground.svg';
import welcomeKite from '../../assets/scenes/welcome-kite.svg';
import { sceneColors } from './colors';

export type SceneName = TimeOfDay | 'welcome' | 'compact';

/** The width of every scene's viewBox. Heights and origins are in the same units. */
export const SCENE_WIDTH = 390;

export interface SceneAssets {
  height: number;
  skyGradient: readonly [string, string, string, string];
  background: number;
  clouds: number;
  foreground: number;
  kite?: { source: number; origin: [x: number, y: number] };
}

export const SCENE_ASSETS: Record<SceneName, SceneAssets> = {
  morning: {
    height: 300,
    skyGradient: sceneColors.morning.skyGradient,
    background: morningBackground,
    clouds: morningClouds,
    foreground: morningForeground,
    kite: { source: morningKite, origin: [348, 134] },
  },
  afternoon: {
    height: 300,
    skyGradient: sceneColors.afternoon.skyGradient,
    background: afternoonBackground,
    clouds: afternoonClouds,
    foreground: afternoonForeground,
    kite: { source: afternoonKite, origin: [348, 134] },
  },
  evening: {
    height: 300,
    skyGradient: sceneColors.evening.skyGradient,
    background: eveningBackground,
    clouds: eveningClouds,
    foreground: eveningForeground,
    kite: { source: eveningKite, origin: [348, 134] },
  },
  night: {
    height: 300,
    skyGradient: sceneColors.night.skyGradient,
    background: nightBackground,
    clouds: nightClouds,
    foreground: nightForeground,
  },
  welcome: {
    height: 530,
    skyGradient: ['#A9D8D6', '#DDE9D2', '#FFDFAE', '#FBAE82'],
    background: welcomeBackground,
    clouds: welcomeClouds,
    foreground: welcomeForeground,
    kite: { source: welcomeKite, origin: [258, 196] },
  },
  compact: {
    height: 230,
    skyGradient: sceneColors.afternoon.skyGradient,
    background: compactBackground,
    clouds: compactClouds,
    foreground: compactForeground,
  },
};
