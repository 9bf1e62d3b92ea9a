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

export type ComposerProblem =
  'tooLong' | 'queueFull' | 'notStored' | 'photoDenied' | 'photoUnreadable';

interface ComposerOptions {
  messageQueue: MessageQueue;
  booking: AttachedBooking | null;
  onEnqueued: () => void;
}

interface Composer {
  text: string;
  photo: Photo | null;
  problem: ComposerProblem | null;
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
  const [problem, setProblem] = useState<ComposerProblem | null>(null);
  const body = messageBodySchema.safeParse(text).data;

  async function pickPhoto(): Promise<void> {
    try {
      const result = await photoPicker.pickPhoto();
      setProblem(result.status === 'denied' ? 'photoDenied' : null);
      if (result.status === 'picked') {
        setPhoto(result.photo);
      }
    } catch {
      setProblem('photoUnreadable');
    }
  }

  async function sendDraft(): Promise<void> {
    if (messageQueue.getMessages().length >= MAX_QUEUED_MESSAGE_COUNT) {
      setProblem('queueFull');
      return;
    }
    // Cleared before the write, so that a second tap cannot send the draft again.
    dispatch(chatDraftActions.setText(''));
    setPhoto(null);
    setProblem(null);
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
      setProblem('notStored');
    }
  }

  return {
    text,
    photo,
    problem: body === undefined ? 'tooLong' : problem,
    canSend: body !== undefined && (body !== '' || photo !== null),
    changeText: nextText => {
      dispatch(chatDraftActions.setText(nextText));
      setProblem(null);
    },
    pickPhoto,
    removePhoto: () => setPhoto(null),
    sendDraft,
  };
}
