import type { ComponentProps, ReactElement } from 'react';
import { Button } from './Button';
import { toast } from './Toasts';

type Props = { text: string; label?: string } & Pick<ComponentProps<typeof Button>, 'variant'>;

export function CopyButton({ text, label = 'Copy', variant }: Props): ReactElement {
  async function copy(): Promise<void> {
    try {
      await navigator.clipboard.writeText(text);
      toast('Copied');
    } catch {
      toast('This browser does not allow copying here. Select the text and copy it.', 'bad');
    }
  }
  return (
    <Button icon="copy-outline" variant={variant} onClick={copy}>
      {label}
    </Button>
  );
}
