import { getPreferenceRecordId, type Preference } from '@wellness/domain';
import type { DeviceClock } from '../../ports/device-clock';
import type { KeyValueStorage } from '../../ports/key-value-storage';
import type { RandomSource } from '../../ports/random-source';
import { createChangeNotifier, type ChangeNotifier } from './change-notifier';
import { getOrCreateDeviceId } from './device-id';
import { createRecordReader, type LocalRecord, type RecordReader } from './record-reader';
import { createRecordRepair, type RecordRepair } from './record-repair';
import { createRecordReplica, type RecordReplica } from './record-replica';
import { createRecordTable } from './record-table';
import { createRecordWriter, type RecordInput, type RecordWriter } from './record-writer';

/** Every method is synchronous. A write has reached storage when it returns, and throws when it has not. */
export interface RecordStore extends RecordReader, RecordWriter, Pick<ChangeNotifier, 'subscribe' | 'getChangeCount'> {
  /** Notifies subscribers once. After a failure, the records before the failing one stay saved. */
  saveRecords(inputs: readonly RecordInput[]): LocalRecord[];
  /** Notifies subscribers once. */
  deleteRecordsForever(ids: readonly string[]): void;
  setPreference<Value>(preference: Preference<Value>, value: Value): void;
  /** Returns every rejected record to the outbox. */
  retryRejectedRecords(): void;
  /** listener can run during a render, so it must not update React state. */
  subscribeToMalformedValues(listener: () => void): () => void;
  replica: RecordReplica;
  repair: RecordRepair;
}

interface Dependencies {
  storage: KeyValueStorage;
  clock: DeviceClock;
  random: Pick<RandomSource, 'generateId'>;
  userId: string;
}

/** Does not touch storage: the first read lists its keys. */
export function createRecordStore({ storage, clock, random, userId }: Dependencies): RecordStore {
  let deviceId: string | null = null;

  function getDeviceId(): string {
    deviceId ??= getOrCreateDeviceId(storage, random);
    return deviceId;
  }

  const notifier = createChangeNotifier();
  const malformedValueListeners = new Set<() => void>();
  const table = createRecordTable({
    storage,
    onChange: notifier.markChanged,
    onMalformedValue: () => malformedValueListeners.forEach((listener) => listener()),
  });
  const writer = createRecordWriter({ table, clock, random, userId, getDeviceId });

  function runWrite<Result>(write: () => Result): Result {
    return notifier.runBatch('local', write);
  }

  return {
    ...createRecordReader(table),
    subscribe: notifier.subscribe,
    getChangeCount: notifier.getChangeCount,
    replica: createRecordReplica({ table, notifier, userId, getDeviceId }),
    repair: createRecordRepair(table, notifier),
    subscribeToMalformedValues(listener) {
      malformedValueListeners.add(listener);
      return () => void malformedValueListeners.delete(listener);
    },
    saveRecord: (input) => runWrite(() => writer.saveRecord(input)),
    saveRecords: (inputs) => runWrite(() => inputs.map((input) => writer.saveRecord(input))),
    trashRecord: (id) => runWrite(() => writer.trashRecord(id)),
    restoreFromTrash: (id) => runWrite(() => writer.restoreFromTrash(id)),
    deleteForever: (id) => runWrite(() => writer.deleteForever(id)),
    deleteRecordsForever: (ids) => runWrite(() => ids.forEach((id) => writer.deleteForever(id))),
    restoreRevision: (revisionId) => runWrite(() => writer.restoreRevision(revisionId)),
    setPreference({ name }, value) {
      runWrite(() => writer.saveRecord({ type: 'preference', id: getPreferenceRecordId(name), data: { value } }));
    },
    retryRejectedRecords() {
      runWrite(() => {
        for (const key of table.listKeysWithStatus('rejected')) {
          const row = table.findRow(key);
          if (row) table.writeRow(row.record, 'pending');
        }
      });
    },
  };
}
