import type { DrawingStroke } from '@wellness/domain';
import { useState } from 'react';
import { readAttachmentBytes } from '../attachments/attachment-files';
import { requireDrawing } from '../attachments/use-attachment-content';
import { attachDrawing } from './attach-media';
import type { EditorSession } from './editor-session';

export function useDrawingTool(session: EditorSession, isInitiallyOpen: boolean) {
  // A draft that was interrupted on the canvas reopens there.
  const [initialStrokes, setInitialStrokes] = useState<DrawingStroke[] | null>(
    () => session.store.getState().draft.canvasStrokes ?? (isInitiallyOpen ? [] : null),
  );

  function openCanvas(): Promise<void> {
    return session.runTask('drawingUnavailable', async () => {
      const drawing = session.store.getState().draft.entry.attachments.find(({ kind }) => kind === 'drawing');
      const bytes = drawing && (await readAttachmentBytes(session.dependencies, session.owner, drawing));
      setInitialStrokes(bytes ? requireDrawing(bytes) : []);
    });
  }

  /** The canvas stays open when its strokes could not be stored. */
  async function closeCanvas(): Promise<void> {
    await attachDrawing(session);
    if (session.store.getState().draft.canvasStrokes === null) setInitialStrokes(null);
  }

  function discardCanvas(): void {
    session.updateDraft({ canvasStrokes: null });
    session.setProblem(null);
    setInitialStrokes(null);
  }

  /** initialStrokes is null while the canvas is closed. */
  return { initialStrokes, openCanvas, closeCanvas, discardCanvas };
}
