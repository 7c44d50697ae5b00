import type { HistoryRecord } from './history-record.ts';

/** The people have no phone numbers, so that a demo on a real phone cannot call a stranger. */
export const SAFETY_PLAN_RECORD: HistoryRecord = {
  type: 'safety_plan',
  id: 'safety_plan',
  daysAgo: 31,
  hour: 18,
  data: {
    warningSigns: [
      { id: 'meals', text: 'I skip meals and say I’m not hungry' },
      { id: 'messages', text: 'I leave everyone on read' },
    ],
    copingStrategies: [
      { id: 'breathing', text: 'Box breathing, three rounds' },
      { id: 'shower', text: 'A shower and my Ilaiyaraaja playlist' },
    ],
    distractions: [{ id: 'badminton', text: 'The badminton court after six' }],
    supportPeople: [
      { id: 'friend', text: 'Zoya, room 214' },
      { id: 'sister', text: 'Didi' },
    ],
    professionals: [{ id: 'counsellor', text: 'Ms Fernandes, the college counsellor' }],
    environmentSteps: [{ id: 'company', text: 'Sleep in Zoya’s room instead of being alone' }],
    reasonsForLiving: [
      { id: 'grandmother', text: 'Paati’s stories, even the mango one' },
      { id: 'snow', text: 'I haven’t seen snow yet' },
    ],
  },
};
