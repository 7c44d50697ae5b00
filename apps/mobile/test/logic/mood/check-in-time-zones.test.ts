import { changeCheckInTime, DAY_MS, getCurrentCheckInTime } from '@wellness/domain';
import { describe, expect, it } from 'vitest';
import { createCheckInForm } from '../../../src/features/mood/check-in-form';
import { FakeDeviceClock } from '../../fakes/core-fakes';
import { openStore, saveCheckIn } from '../records/record-fixtures';

function createDevice(currentTime, timeZone) {
  const clock = Object.assign(new FakeDeviceClock(), { currentTime: new Date(currentTime), timeZone });
  return { clock, store: openStore(undefined, clock) };
}

const listDates = (store) => store.listRecords('check_in', {}).map(({ localDate }) => localDate);

describe('check-in dates', () => {
  it('keeps seven check-ins at 00:15 in Kolkata on their dates in Los Angeles', () => {
    const { clock, store } = createDevice('2027-01-01T00:15:00+05:30', 'Asia/Kolkata');
    for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
      saveCheckIn(store);
      clock.advanceTime(DAY_MS);
    }
    clock.timeZone = 'America/Los_Angeles';
    expect(listDates(store)).toEqual([
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
      '2027-01-04',
      '2027-01-05',
      '2027-01-06',
      '2027-01-07',
    ]);
  });

  it('keeps the date of a Kolkata check-in that is edited in Los Angeles', () => {
    const { clock, store } = createDevice('2027-01-01T00:15:00+05:30', 'Asia/Kolkata');
    const record = saveCheckIn(store);
    clock.timeZone = 'America/Los_Angeles';
    saveCheckIn(store, { id: record.id, ...createCheckInForm(record).time });
    expect(listDates(store)).toEqual(['2027-01-01']);
  });

  it.each(['Europe/Berlin', 'Pacific/Honolulu', 'Pacific/Auckland'])(
    'keeps 3 November after saving again in %s',
    (timeZone) => {
      const { clock, store } = createDevice('2027-01-08T11:30:00Z', timeZone);
      const now = clock.getCurrentTime();
      const record = saveCheckIn(
        store,
        changeCheckInTime(getCurrentCheckInTime(now, timeZone), { localDate: '2026-11-03' }, now, timeZone),
      );
      saveCheckIn(store, { id: record.id, ...createCheckInForm(record).time });
      expect(listDates(store)).toEqual(['2026-11-03']);
    },
  );

  it('stores Monday 07:00 and Tuesday 22:00 on consecutive dates', () => {
    const { clock, store } = createDevice('2027-01-04T07:00:00-08:00', 'America/Los_Angeles');
    saveCheckIn(store);
    clock.currentTime = new Date('2027-01-05T22:00:00-08:00');
    saveCheckIn(store);
    expect(listDates(store)).toEqual(['2027-01-04', '2027-01-05']);
  });
});
