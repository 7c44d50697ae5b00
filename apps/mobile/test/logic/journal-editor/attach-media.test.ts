import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createVoiceCapture } from '../../../src/features/attachments/voice-capture';
import { attachDrawing, attachVoiceClip, retryUnstoredClip } from '../../../src/features/journal-editor/attach-media';
import { JPEG_BYTES } from '../../fakes/attachments-fakes';
import { listEntryTexts } from '../records/record-fixtures';
import { createPhone, listEntries, openEditor, restartPhone } from './editor-fixtures';

const STROKE = { tool: 'pen', color: '#24365E', width: 4, points: [[1, 2]] };

let phone, editor;
beforeEach(() => {
  phone = createPhone();
  editor = openEditor(phone);
});

describe('photos', () => {
  it('makes one attachment when typing and two saves overlap the pick', async () => {
    const pendingPick = editor.addPhotos('a.jpg');
    editor.typeText('autosaved meanwhile');
    await Promise.all([editor.saveEntry(), editor.saveEntry(), pendingPick]);
    expect(listEntries(phone).map(({ data }) => data.attachments.length)).toEqual([1]);
  });

  it('keeps four of five and explains the limit', async () => {
    await editor.addPhotos('a.jpg', 'b.jpg', 'c.jpg', 'd.jpg', 'e.jpg');
    expect([editor.getEntry().attachments.length, editor.getState().problem]).toEqual([4, 'photoLimit']);
  });

  it('keeps the photos after an unreadable one and explains it', async () => {
    await editor.addPhotos('broken.txt', 'b.jpg');
    expect([editor.getEntry().attachments.length, editor.getState().problem]).toEqual([1, 'photoUnreadable']);
  });

  it('saves the text after a photo did not fit on the disk', async () => {
    phone.privateFiles.isDiskFull = true;
    editor.typeText('words');
    await editor.addPhotos('a.jpg');
    await editor.saveEntry();
    expect(listEntryTexts(phone.recordStore)).toEqual(['words']);
  });

  it('stays open when a photo fails during the save', async () => {
    phone.privateFiles.isDiskFull = true;
    await Promise.all([editor.addPhotos('a.jpg'), editor.saveEntry()]);
    expect(editor.getState()).toMatchObject({ problem: 'attachmentDiskFull', outcome: null });
  });

  it("deletes the picker's copies also after a failure", async () => {
    phone.privateFiles.isDiskFull = true;
    await editor.addPhotos('a.jpg', 'b.jpg');
    expect(phone.photoPicker.releasedUris).toEqual(['a.jpg', 'b.jpg']);
  });

  it('writes no unencrypted bytes', async () => {
    await editor.addPhotos('a.jpg');
    const [storedBytes] = phone.privateFiles.bytesByPath.values();
    expect(Buffer.from(storedBytes).includes(Buffer.from(JPEG_BYTES))).toBe(false);
  });

  it('deletes the files of a discarded draft', async () => {
    await editor.addPhotos('a.jpg');
    editor.discardDraft();
    expect(phone.privateFiles.bytesByPath.size).toBe(0);
  });
});

describe('a drawing', () => {
  async function drawStrokes(canvasStrokes) {
    editor.updateDraft({ canvasStrokes });
    await attachDrawing(editor);
  }

  it('survives a killed process while the canvas is open', () => {
    editor.updateDraft({ canvasStrokes: [STROKE] });
    expect(openEditor(restartPhone(phone)).getState().draft.canvasStrokes).toEqual([STROKE]);
  });

  it('leaves one file after it is edited and saved', async () => {
    await drawStrokes([STROKE]);
    await drawStrokes([STROKE, STROKE]);
    await editor.saveEntry();
    expect(phone.privateFiles.bytesByPath.size).toBe(1);
  });

  it('is removed when every stroke is erased', async () => {
    await drawStrokes([STROKE]);
    await drawStrokes([]);
    expect(editor.getEntry().attachments).toEqual([]);
  });

  it('stays on the canvas when the disk is full', async () => {
    phone.privateFiles.isDiskFull = true;
    await drawStrokes([STROKE]);
    expect(editor.getState().draft.canvasStrokes).toEqual([STROKE]);
  });
});

describe('a voice clip', () => {
  let capture;

  function recordUntil(durationMs) {
    phone.voiceRecorder.status.durationMs = durationMs;
    vi.advanceTimersByTime(100);
  }

  async function saveAndListDurations() {
    vi.advanceTimersByTime(100);
    await editor.saveEntry();
    return listEntries(phone).flatMap(({ data }) => data.attachments.map(({ durationMs }) => durationMs));
  }

  beforeEach(async () => {
    vi.useFakeTimers();
    capture = createVoiceCapture(phone.voiceRecorder, (clip) => attachVoiceClip(editor, clip));
    await capture.startRecording();
    recordUntil(42_000);
  });
  afterEach(() => vi.useRealTimers());

  it('keeps what was recorded before a call took the microphone', async () => {
    phone.voiceRecorder.status = { isRecording: false, durationMs: 0, level: 0 };
    expect(await saveAndListDurations()).toEqual([42_000]);
  });

  it('ends at three minutes', async () => {
    recordUntil(180_060);
    expect(await saveAndListDurations()).toEqual([180_000]);
  });

  it('does not take a pause for an interruption', () => {
    capture.togglePause();
    vi.advanceTimersByTime(5000);
    expect(capture.store.getState().phase).toBe('paused');
  });

  it('leaves nothing when it is discarded', async () => {
    capture.discardRecording();
    expect(await saveAndListDurations()).toEqual([]);
  });

  describe('on a full disk', () => {
    beforeEach(async () => {
      phone.privateFiles.isDiskFull = true;
      capture.stopRecording('user');
      await editor.saveEntry();
    });

    it('keeps the editor open through a second save', async () => {
      await editor.saveEntry();
      expect(editor.getState().outcome).toBe(null);
    });

    it('stays in memory while another attachment is added', async () => {
      await editor.addPhotos('a.jpg');
      expect(editor.getState().unstoredClip.durationMs).toBe(42_000);
    });

    it('is saved once there is space again', async () => {
      phone.privateFiles.isDiskFull = false;
      await retryUnstoredClip(editor);
      expect(await saveAndListDurations()).toEqual([42_000]);
    });
  });
});
