import { messageBodySchema } from '@corsia/domain';
import { useState } from 'react';

import type { Photo } from '@/device';
import { useDevice } from '@/hooks/useDevice';
import { chatDraftActions, selectChatDraftText } from '@/store/chatDraft.slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import {
  MAX_QUEUED_MESSAGE_COUNT,
  type MessageQueue,
} from '../queue/createMessageQueue';
import type { AttachedBooking } from '../queue/queuedMessage';

export type ComposerError =
  'tooLong' | 'queueFull' | 'notStored' | 'photoDenied' | 'photoUnreadable';

interface ComposerOptions {
  messageQueue: MessageQueue;
  booking: AttachedBooking | null;
  onEnqueued: () => void;
}

interface Composer {
  text: string;
  photo: Photo | null;
  composerError: ComposerError | null;
  canSend: boolean;
  changeText: (text: string) => void;
  pickPhoto: () => Promise<void>;
  removePhoto: () => void;
  sendDraft: () => Promise<void>;
}

export function useComposer({
  messageQueue,
  booking,
  onEnqueued,
}: ComposerOptions): Composer {
  const { photoPicker } = useDevice();
  const dispatch = useAppDispatch();
  const text = useAppSelector(selectChatDraftText);
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [composerError, setComposerError] = useState<ComposerError | null>(
    null,
  );
  const body = messageBodySchema.safeParse(text).data;

  async function pickPhoto(): Promise<void> {
    try {
      const result = await photoPicker.pickPhoto();
      setComposerError(result.status === 'denied' ? 'photoDenied' : null);
      if (result.status === 'picked') {
        setPhoto(result.photo);
      }
    } catch {
      setComposerError('photoUnreadable');
    }
  }

  async function sendDraft(): Promise<void> {
    if (messageQueue.getMessages().length >= MAX_QUEUED_MESSAGE_COUNT) {
      setComposerError('queueFull');
      return;
    }
    // Cleared before the write, so that a second tap cannot send the draft again.
    dispatch(chatDraftActions.setText(''));
    setPhoto(null);
    setComposerError(null);
    try {
      await messageQueue.enqueueMessage({
        body: messageBodySchema.parse(text),
        photoBase64: photo?.base64 ?? null,
        booking,
      });
      onEnqueued();
    } catch {
      dispatch(chatDraftActions.prependText(text));
      setPhoto(photo);
      setComposerError('notStored');
    }
  }

  return {
    text,
    photo,
    composerError: body === undefined ? 'tooLong' : composerError,
    canSend: body !== undefined && (body !== '' || photo !== null),
    changeText: nextText => {
      dispatch(chatDraftActions.setText(nextText));
      setComposerError(null);
    },
    pickPhoto,
    removePhoto: () => setPhoto(null),
    sendDraft,
  };
}
