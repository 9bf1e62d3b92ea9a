import { formatRomeTime } from '../time';

export const CHAT_OPENING_HOUR = 8;
export const CHAT_CLOSING_HOUR = 20;

export function isChatOpen(epochMs: number): boolean {
  const romeHour = Number(formatRomeTime(epochMs, 'H'));
  return romeHour >= CHAT_OPENING_HOUR && romeHour < CHAT_CLOSING_HOUR;
}
