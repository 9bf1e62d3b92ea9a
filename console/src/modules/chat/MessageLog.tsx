import { type ChatMessage, describeChatCard } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { ListContent } from '../../components/QueryContent';
import { StoredPhoto } from '../../components/StoredPhoto';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveList } from '../../hooks/useLiveList';
import { createMessagesQuery } from './queries';

function MessageItem({ message }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, language } = useFormatters();
  const { author, body, bookingId, card, imageFileId, state } = message;
  const cardText = card && describeChatCard(card, language);
  const kind = card ? 'card' : author;

  return (
    <li className={`message message-${kind}`}>
      <div className="message-bubble">
        {imageFileId && (
          <StoredPhoto fileId={imageFileId} label={t('chat.photo')} />
        )}
        {cardText && <strong>{cardText.title}</strong>}
        <p>{cardText?.body ?? body}</p>
        {bookingId && (
          <Link to={`/bookings/${bookingId}`}>
            {t('chat.booking', { reference: message.bookingReference })}
          </Link>
        )}
      </div>
      <p className="caption">
        {t(`chat.authors.${kind}`)} · {formatDateTime(message.sentAt)}
        {author === 'agent' &&
          ` · ${t(state === 'read' ? 'chat.read' : 'chat.sent')}`}
      </p>
    </li>
  );
}

/** The container is a reversed column, so it opens at the newest message and stays there as others arrive. */
export function MessageLog({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const messages = useLiveList(createMessagesQuery(userId));

  return (
    <div
      className="message-log"
      role="log"
      aria-label={t('chat.messages')}
      tabIndex={0}
    >
      <ListContent
        list={messages}
        empty={<p className="panel-note">{t('chat.noMessages')}</p>}
      >
        {newestFirst => (
          <ol>
            {newestFirst.toReversed().map(message => (
              <MessageItem key={message.id} message={message} />
            ))}
          </ol>
        )}
      </ListContent>
    </div>
  );
}
