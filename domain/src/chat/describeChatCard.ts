import type { Language } from '../text';
import { describeInEnglish } from './cardTexts/en';
import { describeInItalian } from './cardTexts/it';
import type { CardText, ChatCard } from './chatCard';

const DESCRIBERS = { en: describeInEnglish, it: describeInItalian };

/** The plain text of `card`, shared by the chat, the email and the console. */
export function describeChatCard(card: ChatCard, language: Language): CardText {
  return DESCRIBERS[language](card);
}
