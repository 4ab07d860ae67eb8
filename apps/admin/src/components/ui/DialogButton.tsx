import { useMutation } from '@tanstack/react-query';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type SyntheticEvent,
} from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '../../api/queries';
import { ErrorNotice } from './ErrorNotice';

/** Returns the text of the form field `name`. */
export type FieldReader = (name: string) => string;

interface FormDialogProps {
  title: string;
  submitLabel: string;
  /** A rejection is shown in the dialog, which keeps its input. */
  onSubmit: (readField: FieldReader) => Promise<unknown>;
  children: ReactNode;
}

function FormDialog({
  title,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: FormDialogProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [isDirty, setIsDirty] = useState(false);
  const submission = useMutation({
    mutationFn: (values: FormData) => onSubmit((name) => String(values.get(name) ?? '')),
    onSuccess: () => dialogRef.current?.close(),
  });
  useEffect(() => dialogRef.current?.showModal(), []);

  function submitForm(event: SyntheticEvent<HTMLFormElement>): void {
    event.preventDefault();
    submission.mutate(new FormData(event.currentTarget));
  }

  function cancelDialog(event: SyntheticEvent): void {
    event.preventDefault();
    if (!isDirty || confirm(t('discardQuestion'))) dialogRef.current?.close();
  }

  return (
    <dialog ref={dialogRef} aria-label={title} onCancel={cancelDialog} onClose={onClose}>
      <form className="stack" onSubmit={submitForm} onChange={() => setIsDirty(true)}>
        <h2>{title}</h2>
        {children}
        <ErrorNotice error={submission.error} />
        <div className="row">
          <button className="primary" disabled={submission.isPending}>
            {submitLabel}
          </button>
          <button type="button" className="plain" onClick={cancelDialog}>
            {t('cancel')}
          </button>
        </div>
      </form>
    </dialog>
  );
}

interface DialogButtonProps extends Omit<FormDialogProps, 'title' | 'submitLabel'> {
  label: string;
  className?: string;
  submitLabel?: string;
}

/** Opens a modal form. Closing it reloads the page's data, which another moderator may have changed. */
export function DialogButton({
  label,
  className,
  submitLabel = label,
  ...dialogProps
}: DialogButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function handleClose(): void {
    setIsOpen(false);
    void queryClient.invalidateQueries();
  }

  return (
    <>
      <button className={className} onClick={() => setIsOpen(true)}>
        {label}
      </button>
      {isOpen && (
        <FormDialog
          title={label}
          submitLabel={submitLabel}
          onClose={handleClose}
          {...dialogProps}
        />
      )}
    </>
  );
}
