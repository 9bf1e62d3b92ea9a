import './Dialog.css';

import { clsx } from 'clsx';
import {
  type ReactElement,
  type ReactNode,
  type SyntheticEvent,
  useId,
  useLayoutEffect,
  useRef,
} from 'react';

interface DialogProps {
  title: string;
  description?: string;
  isWide?: boolean;
  onRequestClose: () => void;
  children: ReactNode;
}

/** Open while mounted. The native modal dialog contains the focus, and restores it on closing. */
export function Dialog({
  title,
  description,
  isWide,
  onRequestClose,
  children,
}: DialogProps): ReactElement {
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  function requestClose(event: SyntheticEvent): void {
    event.preventDefault();
    // An enlarged photo can be open above another dialog.
    event.stopPropagation();
    onRequestClose();
  }

  return (
    <dialog
      ref={dialogRef}
      className={clsx('dialog', isWide && 'dialog-wide')}
      aria-labelledby={titleId}
      // Browsers let a page prevent the `cancel` event only once in a row, so the key itself is handled.
      onKeyDown={event => {
        if (event.key === 'Escape') {
          requestClose(event);
        }
      }}
      onCancel={requestClose}
    >
      <header className="dialog-header">
        <h2 id={titleId}>{title}</h2>
        {description && <p className="secondary">{description}</p>}
      </header>
      {children}
    </dialog>
  );
}
