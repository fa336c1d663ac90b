import type { ReactElement } from 'react';
import { Button } from './Button';
import { toast } from './Toasts';

export function CopyButton({ text }: { text: string }): ReactElement {
  async function copy(): Promise<void> {
    try {
      await navigator.clipboard.writeText(text);
      toast('Copied');
    } catch {
      toast('This browser does not allow copying here. Select the text and copy it.', 'bad');
    }
  }
  return (
    <Button icon="copy-outline" onClick={copy}>
      Copy
    </Button>
  );
}
