import type { KeyboardEvent } from 'react';

const OFFSET_BY_KEY: Partial<Record<string, number>> = {
  ArrowDown: 1,
  ArrowUp: -1,
};

/** A list's key handler: the up and down arrows move the focus between its `.row-link` elements. */
export function moveRowFocus(event: KeyboardEvent<HTMLElement>): void {
  const offset = OFFSET_BY_KEY[event.key];
  const rowLinks = [
    ...event.currentTarget.querySelectorAll<HTMLElement>('.row-link'),
  ];
  const focusedIndex = rowLinks.findIndex(link => link === event.target);
  if (offset !== undefined && focusedIndex >= 0) {
    event.preventDefault();
    rowLinks[focusedIndex + offset]?.focus();
  }
}
