import { useLayoutEffect, useRef, type ReactNode } from 'react';

interface DialogProps {
  label: string;
  className: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted. Its first control takes the focus. */
export function Dialog({ label, className, onClose, children }: DialogProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    // Closing before removal returns the focus to the control that opened the dialog.
    return () => dialog?.close();
  }, []);

  return (
    <dialog ref={dialogRef} className={className} aria-label={label} onCancel={onClose}>
      {children}
    </dialog>
  );
}
