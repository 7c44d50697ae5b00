import { Skia } from '@shopify/react-native-skia';
import { addDaysToLocalDate, createCheckIn, createJournalEntry, EMPTY_SAFETY_PLAN } from '@wellness/domain';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { useState } from 'react';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { MemoryStorage } from '../fakes/memory-storage';
import { renderApp } from '../support/render-app';

const BOOK_ID = '7b0c1c0e-3a57-4c55-9d0b-5f0a6f1f2a10';

/** One entry a day, up to 8 January 2027. */
function createEntries(entryCount) {
  return Array.from({ length: entryCount }, (_, index) => ({
    type: 'journal_entry',
    id: `entry-${index + 1}`,
    localDate: addDaysToLocalDate('2027-01-08', index + 1 - entryCount),
    data: createJournalEntry(`Text ${index + 1}`),
  }));
}

/** Sync is off, so that it neither reads nor writes a record. */
function renderJournal(path, records, { prepare, ...options } = {}) {
  return renderApp(path, {
    ...options,
    prepare(app) {
      const { syncEngine, recordStore } = app.getAccountServices();
      jest.spyOn(syncEngine, 'start').mockReturnValue();
      jest.spyOn(syncEngine, 'syncNow').mockResolvedValue();
      recordStore.saveRecords(records);
      prepare?.(app);
    },
  });
}

function listEntryIds(storageSpy) {
  const keys = storageSpy.mock.calls.map(([key]) => key).filter((key) => key.startsWith('journal_entry/'));
  return [...new Set(keys.map((key) => key.split('/')[2]))].sort();
}

function replaceStoredEntries(replaceValue) {
  return jest.spyOn(MemoryStorage.prototype, 'getString').mockImplementation(function (key) {
    const value = this.valueByKey.get(key);
    return key.startsWith('journal_entry/') ? replaceValue(value) : value;
  });
}

/** In the Reanimated mock of the router's test library, a render resets a shared value, and a derived one is constant. */
function enableSharedValues() {
  const reanimated = jest.requireMock('react-native-reanimated');
  const createSharedValue = reanimated.useSharedValue;
  const useStableSharedValue = (initialValue) => useState(() => createSharedValue(initialValue))[0];
  jest.spyOn(reanimated, 'useSharedValue').mockImplementation(useStableSharedValue);
  jest.spyOn(reanimated, 'useDerivedValue').mockImplementation((deriveValue) => ({ get: deriveValue }));
}

afterEach(() => jest.restoreAllMocks());

describe('the reader at 10,000 entries', () => {
  it('mounts and reads three pages', async () => {
    let readSpy;
    await renderJournal('/book?entryId=entry-5000', createEntries(10_000), {
      prepare: () => (readSpy = jest.spyOn(MemoryStorage.prototype, 'getString')),
    });
    await screen.findByText('Page 5,000 of 10,000');
    expect(screen.getAllByTestId('book-page', { includeHiddenElements: true })).toHaveLength(3);
    expect(listEntryIds(readSpy)).toEqual(['entry-4999', 'entry-5000', 'entry-5001']);
  });
});

describe('help at 6,246 entries', () => {
  it('opens while the search index is still being built', async () => {
    const app = await renderJournal('/backup', createEntries(6246));
    // Each read blocks for a whole time slice, so the index needs one timer per entry on a machine of any speed.
    const readSpy = replaceStoredEntries((value) => {
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 9);
      return value;
    });
    await act(() => router.push('/pages?filter=favorite'));
    await fireEvent.press(screen.getByRole('button', { name: 'Get help now' }));

    expect(app.getPathname()).toBe('/help');
    expect(listEntryIds(readSpy)).toContain('entry-6246');
    expect(listEntryIds(readSpy)).not.toContain('entry-1');
  });

  it('opens from the shelf with no entry read', async () => {
    let readSpy;
    const app = await renderJournal('/journal', createEntries(6246), {
      prepare: () => (readSpy = jest.spyOn(MemoryStorage.prototype, 'getString')),
    });
    await fireEvent.press(screen.getByRole('button', { name: 'Get help now' }));
    expect([app.getPathname(), listEntryIds(readSpy)]).toEqual(['/help', []]);
  });
});

describe('the shelf', () => {
  it('hides voice clips while the microphone is denied', async () => {
    await renderJournal('/journal', createEntries(1), {
      prepare: ({ ports }) => (ports.voiceRecorder.permission = 'denied'),
    });
    await screen.findByRole('button', { name: 'Draw something' });
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Record a voice clip' })).toBeNull());
  });
});

describe('the reader', () => {
  it('does not render during the frames of a drag', async () => {
    enableSharedValues();
    const onRender = jest.fn();
    await renderJournal('/book?entryId=entry-1', createEntries(2), {
      onRender,
      prepare: ({ ports }) => (ports.viewCapture.image = Skia.Surface.Make(1, 1).makeImageSnapshot()),
    });
    await fireEvent(screen.getByTestId('page-turner'), 'layout', {
      nativeEvent: { layout: { width: 360, height: 600 } },
    });
    const drag = createGestureController('page-turn');
    await act(() => drag.begin());
    await act(() => drag.activate());
    await act(() => drag.update({ translationX: -1, translationY: 0, y: 300 }));
    await waitFor(() => expect(screen.container.queryAll(({ type }) => type === 'skShader')).toHaveLength(1));
    expect(onRender).toHaveBeenCalled();

    onRender.mockClear();
    for (let frameIndex = 1; frameIndex <= 60; frameIndex += 1) {
      await act(() => drag.update({ translationX: -3 * frameIndex, translationY: 0, y: 300 }));
    }
    const [shader] = screen.container.queryAll(({ type }) => type === 'skShader');
    expect(Math.round(shader.props.uniforms.get().origin[0])).toBe(223);
    expect(onRender).not.toHaveBeenCalled();
  });

  it('exposes only the current page to a screen reader', async () => {
    await renderJournal('/book?entryId=entry-2', createEntries(3));
    expect(screen.getByText(/^Text \d$/)).toHaveTextContent('Text 2');
  });

  it('writes no entry when pages are opened and turned', async () => {
    let writeSpy;
    await renderJournal('/book', createEntries(3), {
      prepare: () => (writeSpy = jest.spyOn(MemoryStorage.prototype, 'setString')),
    });
    await fireEvent.press(screen.getByRole('button', { name: 'Previous page' }));
    await screen.findByText('Page 2 of 3');
    expect(listEntryIds(writeSpy)).toEqual([]);
  });

  it('mounts only the start of an entry of 100,000 characters', async () => {
    await renderJournal('/book', [{ type: 'journal_entry', data: createJournalEntry('word '.repeat(20_000)) }]);
    expect(screen.getAllByTestId('ruled-text')).toHaveLength(2);
  });

  it('shows the last of 200 entries on retry after a failed read', async () => {
    let readSpy;
    await renderJournal('/book', createEntries(200), { prepare: () => (readSpy = replaceStoredEntries(() => '{')) });
    await screen.findByText('This page won’t open');
    readSpy.mockRestore();
    await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(screen.getByText('Text 200')).toBeOnTheScreen();
  });

  it('reports a change that the disk refuses', async () => {
    await renderJournal('/book', createEntries(1));
    jest.spyOn(MemoryStorage.prototype, 'setString').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
    await fireEvent.press(screen.getByRole('checkbox', { name: 'Favourite' }));
    expect(await screen.findByText(/That change wasn’t saved/)).toBeOnTheScreen();
  });

  it('returns a pinned note to the safety plan when its deletion is undone', async () => {
    const reasonsForLiving = [{ id: 'note', text: 'Chai is on me' }];
    const app = await renderJournal('/book', [
      { type: 'journal_entry', id: 'note', data: createJournalEntry('Chai is on me', { kind: 'supporter' }) },
      { type: 'safety_plan', id: 'safety_plan', data: { ...EMPTY_SAFETY_PLAN, reasonsForLiving } },
    ]);
    for (const name of ['More for this page', 'Move to the trash', 'Delete page', 'Undo']) {
      await fireEvent.press(await screen.findByRole('button', { name }));
    }
    const { data } = app.getAccountServices().recordStore.getRecord('safety_plan', 'safety_plan');
    expect(data.reasonsForLiving).toEqual(reasonsForLiving);
  });

  it('offers no editing on a page by another author', async () => {
    await renderJournal(`/book?bookId=${BOOK_ID}`, [{ ...createEntries(1)[0], bookId: BOOK_ID }], {
      prepare: () => replaceStoredEntries((value) => value.replace(/"authorId":"[^"]+"/, '"authorId":"other-user"')),
    });
    await screen.findByText('Text 1');
    expect(screen.queryByRole('button', { name: 'Edit this page' })).toBeNull();
  });

  it('keeps the date of a check-in from 00:15 in Kolkata after travel to Los Angeles', async () => {
    const data = createCheckIn({ mood: 'tired', tags: [], note: '' });
    await renderJournal('/book', [{ type: 'check_in', createdAt: '2026-11-03T00:15:00+05:30', data }], {
      prepare: ({ ports }) => (ports.clock.timeZone = 'America/Los_Angeles'),
    });
    expect(screen.getByRole('heading', { name: /^(Tuesday,? 3|3 Tuesday)$/ })).toBeOnTheScreen();
  });
});

describe('the mood calendar', () => {
  it('marks exactly the days that have pages', async () => {
    await renderJournal('/calendar', createEntries(3));
    const labels = screen.getAllByLabelText(/has pages/).map(({ props }) => props.accessibilityLabel);
    expect(labels.map((label) => /\d+/.exec(label)[0])).toEqual(['6', '7', '8']);
  });
});

describe('the mood of a written page', () => {
  function renderPage(checkInTime) {
    const localDate = '2027-01-07';
    const checkIn = createCheckIn({ mood: 'calm', tags: [], note: '' });
    return renderJournal('/book?entryId=walk', [
      { type: 'check_in', localDate, createdAt: `${localDate}T${checkInTime}:00.000Z`, data: checkIn },
      {
        type: 'journal_entry',
        id: 'walk',
        localDate,
        createdAt: `${localDate}T12:00:00.000Z`,
        data: createJournalEntry('A walk'),
      },
    ]);
  }

  it('comes from an earlier check-in of that day', async () => {
    await renderPage('11:00');
    expect(await screen.findByText(/ · Calm$/)).toBeOnTheScreen();
  });

  it('does not come from a later check-in', async () => {
    await renderPage('13:00');
    await screen.findByText('A walk');
    expect(screen.queryByText(/ · Calm$/)).toBeNull();
  });
});
