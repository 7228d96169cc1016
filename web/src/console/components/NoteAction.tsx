import { MAX_NOTE_LENGTH, noteRequestSchema } from '@ekraah/core/api/review';
import { yupResolver } from '@hookform/resolvers/yup';
import { useId, useState, type KeyboardEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { Button } from '../../components';
import { Dialog } from './Dialog';
import { ShortcutButton, type ShortcutButtonProps } from './ShortcutButton';

interface NoteActionProps extends Pick<ShortcutButtonProps, 'shortcut' | 'variant' | 'disabled'> {
  label: string;
  title: string;
  /** What confirming does, with the exact rupees. */
  message: string;
  /** Defaults to a note that only reviewers see. */
  field?: { label: string; maxLength: number; presets: { label: string; text: string }[] };
  onConfirm: (note: string) => Promise<unknown>;
}

/** A button that asks for a note before it acts. A cancelled dialog keeps its text. */
export function NoteAction({
  label,
  title,
  message,
  field,
  onConfirm,
  ...buttonProps
}: NoteActionProps) {
  const { t } = useTranslation('console');
  const errorId = useId();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ resolver: yupResolver(noteRequestSchema), defaultValues: { note: '' } });
  const { errors, isSubmitting } = form.formState;
  const errorText = errors.note ? t('note.required') : errors.root?.message;
  const closeDialog = () => setIsOpen(false);

  const submitNote = form.handleSubmit(async ({ note }) => {
    try {
      await onConfirm(note);
      closeDialog();
    } catch (error) {
      form.setError('root', { message: describeError(error) });
    }
  });

  function submitOnControlEnter({ key, ctrlKey, metaKey }: KeyboardEvent) {
    if (key === 'Enter' && (ctrlKey || metaKey) && !isSubmitting) void submitNote();
  }

  function applyPreset(text: string) {
    form.setValue('note', text, { shouldValidate: true });
    form.setFocus('note');
  }

  return (
    <>
      <ShortcutButton {...buttonProps} onClick={() => setIsOpen(true)}>
        {label}
      </ShortcutButton>
      {isOpen && (
        <Dialog label={title} className="note-dialog" onClose={closeDialog}>
          <form onSubmit={(event) => void submitNote(event)}>
            <h2>{title}</h2>
            <p className="note-message">{message}</p>
            <label className="note-field">
              {field?.label ?? t('note.label')}
              <textarea
                {...form.register('note')}
                rows={3}
                maxLength={field?.maxLength ?? MAX_NOTE_LENGTH}
                aria-invalid={Boolean(errors.note)}
                aria-describedby={errorId}
                onKeyDown={submitOnControlEnter}
              />
            </label>
            {errorText && (
              <p id={errorId} className="error-text" role="alert">
                {errorText}
              </p>
            )}
            {field && (
              <div className="note-presets">
                {field.presets.map((preset) => (
                  <Button key={preset.label} onClick={() => applyPreset(preset.text)}>
                    {preset.label}
                  </Button>
                ))}
              </div>
            )}
            <div className="note-buttons">
              <Button onClick={closeDialog}>
                {t('note.cancel')}
                <kbd aria-hidden>Esc</kbd>
              </Button>
              <Button
                type="submit"
                variant={buttonProps.variant === 'danger' ? 'sos' : 'primary'}
                isBusy={isSubmitting}
              >
                {label}
                <kbd aria-hidden>Ctrl ↵</kbd>
              </Button>
            </div>
          </form>
        </Dialog>
      )}
    </>
  );
}
