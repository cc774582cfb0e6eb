import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

interface SystemDialogProps {
  title: string;
  className?: string;
  onCancel(): void;
  children: ReactNode;
}

/** Stands in for a screen or sheet that the phone's system shows over the app. */
export function SystemDialog(props: SystemDialogProps): ReactElement {
  const { title, className = 'system-sheet', onCancel, children } = props;
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);
  return (
    <dialog ref={dialogRef} className={className} aria-label={title} onCancel={onCancel}>
      <h2>{title}</h2>
      {children}
    </dialog>
  );
}

/** Renders outside the app's tree until `close` is called, and resolves to its argument. */
export function showOverlay<Result>(
  render: (close: (result: Result) => void) => ReactNode,
): Promise<Result> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise<Result>((resolve) => root.render(render(resolve))).finally(() => {
    root.unmount();
    container.remove();
  });
}
