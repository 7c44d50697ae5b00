import type { Language, RichText, RichTextMarkType } from '@wellness/domain';
import type { ComponentType, Ref } from 'react';

export type TextFormat = RichTextMarkType | 'bulletList' | 'orderedList';
export type EditorCommand = TextFormat | 'undo' | 'redo';

/** For a format, whether the selection has it. For undo and redo, whether there is a step. */
export type EditorCommandState = Partial<Record<EditorCommand, boolean>>;

/** ProseMirror JSON, which can hold more than a RichText allows. */
export interface EditorNode {
  type: string;
  text?: string;
  marks?: { type: string }[];
  content?: EditorNode[];
}

export interface RichTextHandle {
  runCommand(command: EditorCommand): void;
  /** Inserts at the caret without opening the keyboard. */
  insertText(text: string): void;
  blur(): void;
  /** Resolves once onChange has received every edit so far. */
  waitForChanges(): Promise<void>;
}

export interface RichTextEditorProps {
  ref: Ref<RichTextHandle>;
  /** Read on mount only: writing text back during a keyboard composition would duplicate it. */
  initialContent: RichText;
  /** The accessible name. */
  label: string;
  placeholder: string;
  /** CSS by name. It must hold no user input, backtick or backslash. */
  styleSheets: Record<string, string>;
  autoFocus: boolean;
  /** Read on mount only. */
  onChange: (root: EditorNode) => void;
  onCommandStateChange: (state: EditorCommandState) => void;
  /** The system ended the web view's process. The view stays blank until it is mounted again. */
  onTerminate: () => void;
}

export interface DictationListener {
  /** Called after any permission prompt, which takes the app out of the foreground. */
  onStart(): void;
  /** The current guess at the unfinished phrase. */
  onPartialText(text: string): void;
  onFinalText(text: string): void;
}

export type DictationOutcome = 'finished' | 'denied' | 'unsupported' | 'failed';

/** Recognizes speech on the device. Where that is impossible the outcome is 'unsupported', and no audio is sent. */
export interface Dictation {
  /** Listens until signal is aborted or the system stops it. Resolves after the last call to listener. */
  runDictation(language: Language, listener: DictationListener, signal: AbortSignal): Promise<DictationOutcome>;
}

export interface JournalEditorPorts {
  RichTextEditor: ComponentType<RichTextEditorProps>;
  /** Returns a URL from which a web view's document can load a bundled font or SVG image. */
  loadAssetUrl: (assetId: number) => Promise<string>;
  dictation: Dictation;
}
