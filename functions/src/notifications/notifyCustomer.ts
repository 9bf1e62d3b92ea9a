import { type ChatCard, describeChatCard, type User } from '@corsia/domain';

import { postAgentMessage } from '../chat/postAgentMessage';
import type { ServerContext } from '../core/context';
import { composeEmail, type EmailContent } from './composeEmail';
import { logMailFailure } from './logMailFailure';

export interface Notification {
  /** Identifies the event, such as `<bookingId>-confirmed`. A repeated id notifies nobody. */
  id: string;
  userId: string;
  card: ChatCard;
}

const EMAIL_TEXTS = {
  en: {
    greeting: 'Hello',
    referenceLabel: 'Booking reference',
    footnote: 'Open the Corsia app for the details, or to chat with us.',
  },
  it: {
    greeting: 'Ciao',
    referenceLabel: 'Codice di prenotazione',
    footnote: 'Apri l’app Corsia per vedere i dettagli o scriverci in chat.',
  },
};

function buildEmailContent(user: User, card: ChatCard): EmailContent {
  const { title, body } = describeChatCard(card, user.language);
  const { greeting, referenceLabel, footnote } = EMAIL_TEXTS[user.language];
  const content = {
    to: user.email,
    language: user.language,
    subject: title,
    heading: title,
    paragraphs: [`${`${greeting} ${user.firstName}`.trim()},`, body],
    footnote,
  };
  return 'reference' in card
    ? {
        ...content,
        subject: `${title} · ${card.reference}`,
        highlight: { label: referenceLabel, value: card.reference },
      }
    : content;
}

/** Posts a chat card and sends the same text by email. A mail failure is logged, never thrown. */
export async function notifyCustomer(
  { database, mailer, settings }: ServerContext,
  { id, userId, card }: Notification,
): Promise<void> {
  const user = (await database.getReference('users', userId).get()).data();
  if (!user) {
    return;
  }
  const isNew = await postAgentMessage(database, {
    id: `card-${id}`,
    userId,
    card,
  });
  if (!isNew) {
    return;
  }
  try {
    await mailer.sendEmail(
      composeEmail(settings.seller, buildEmailContent(user, card)),
    );
  } catch (error) {
    logMailFailure(error, { purpose: 'notification', notificationId: id });
  }
}
