import { useMutation } from '@tanstack/react-query';
import { ImagePlus, SendHorizontal, X } from 'lucide-react';
import { type KeyboardEvent, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { useOperation } from '../../hooks/useOperation';
import { preparePhoto } from './preparePhoto';
import { useReplyDraft } from './useReplyDraft';

export function ReplyForm({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const fileInputRef = useRef<HTMLInputElement>(null);
  const { draft, updateDraft, resetDraft } = useReplyDraft(userId);
  const reply = useOperation('replyToCustomer', { onSuccess: resetDraft });
  const photo = useMutation({
    mutationFn: preparePhoto,
    onSuccess: photoBase64 => updateDraft({ photoBase64 }),
  });
  const isEmpty = draft.body.trim() === '' && draft.photoBase64 === null;
  const error = reply.error ?? photo.error;

  function sendReply(): void {
    if (!isEmpty && !reply.isPending) {
      photo.reset();
      reply.mutate({ userId, ...draft });
    }
  }

  function sendOnEnter(event: KeyboardEvent): void {
    if (
      event.key === 'Enter' &&
      !event.shiftKey &&
      !event.nativeEvent.isComposing
    ) {
      event.preventDefault();
      sendReply();
    }
  }

  return (
    <div className="reply-form">
      {error && <ErrorNotice error={error} />}
      {draft.photoBase64 && (
        <div className="inline-group">
          <img
            className="reply-photo"
            src={`data:image/jpeg;base64,${draft.photoBase64}`}
            alt={t('chat.reply.attachedPhoto')}
          />
          <IconButton
            icon={X}
            label={t('chat.reply.removePhoto')}
            onClick={() => updateDraft({ photoBase64: null })}
          />
        </div>
      )}
      <textarea
        className="control"
        rows={2}
        aria-label={t('chat.reply.label')}
        placeholder={t('chat.reply.placeholder')}
        value={draft.body}
        readOnly={reply.isPending}
        onChange={event => updateDraft({ body: event.target.value })}
        onKeyDown={sendOnEnter}
      />
      <div className="reply-actions">
        <IconButton
          icon={ImagePlus}
          label={t('chat.reply.addPhoto')}
          isBusy={photo.isPending}
          onClick={() => fileInputRef.current?.click()}
        />
        <span className="caption truncated">{t('chat.reply.hint')}</span>
        <Button
          variant="primary"
          icon={SendHorizontal}
          isBusy={reply.isPending}
          disabled={isEmpty}
          onClick={sendReply}
        >
          {t('chat.reply.send')}
        </Button>
      </div>
      <input
        ref={fileInputRef}
        type="file"
        accept="image/*"
        hidden
        onChange={({ target }) => {
          const file = target.files?.[0];
          if (file) {
            photo.mutate(file);
          }
          // Otherwise choosing the same file again would raise no event.
          target.value = '';
        }}
      />
    </div>
  );
}
