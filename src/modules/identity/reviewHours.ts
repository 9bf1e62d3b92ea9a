import { CHAT_CLOSING_HOUR, CHAT_OPENING_HOUR } from '@corsia/domain';

/** The agents who answer the chat also review the photos. */
export const REVIEW_HOURS = {
  opensAt: `${CHAT_OPENING_HOUR}:00`,
  closesAt: `${CHAT_CLOSING_HOUR}:00`,
};
