import type { Clock } from '@wellness/domain';

export const systemClock: Clock = { getCurrentTime: () => new Date() };
