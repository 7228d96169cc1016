import { Button, type ButtonProps } from '../../components';
import { useShortcut } from './use-shortcut';

export interface ShortcutButtonProps extends ButtonProps {
  /** A capital letter. */
  shortcut: string;
}

export function ShortcutButton({ shortcut, children, ...props }: ShortcutButtonProps) {
  const buttonRef = useShortcut<HTMLButtonElement>(shortcut);
  return (
    <Button {...props} ref={buttonRef} aria-keyshortcuts={shortcut}>
      {children}
      <kbd aria-hidden>{shortcut}</kbd>
    </Button>
  );
}
