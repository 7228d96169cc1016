import { useRef, type ReactNode } from 'react';

export function PanelDrawer({ children }: { children: ReactNode }) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  return (
    <>
      <button
        className="drawer-handle"
        aria-label="Open dev panel"
        onClick={() => dialogRef.current?.showModal()}
      >
        Dev
      </button>
      <dialog
        ref={dialogRef}
        className="drawer"
        aria-label="Dev panel"
        onClick={({ currentTarget, target }) => {
          // A click on the backdrop targets the dialog itself.
          if (target === currentTarget) currentTarget.close();
        }}
      >
        <button className="panel-button drawer-close" onClick={() => dialogRef.current?.close()}>
          Close
        </button>
        {children}
      </dialog>
    </>
  );
}
