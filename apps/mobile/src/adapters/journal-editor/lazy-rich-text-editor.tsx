import { lazy, Suspense } from 'react';
import type { RichTextEditorProps } from '../../ports/journal-editor-ports';

// tentap evaluates Tiptap and ProseMirror on import, which must not delay the first screen.
const RichTextEditor = lazy(async () => ({
  default: (await import('./native-rich-text-editor')).NativeRichTextEditor,
}));

export function LazyRichTextEditor(props: RichTextEditorProps) {
  return (
    <Suspense>
      <RichTextEditor {...props} />
    </Suspense>
  );
}
