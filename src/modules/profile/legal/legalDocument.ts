import { type Language, parseRomeTime } from '@corsia/domain';

export const LEGAL_DOCUMENT_NAMES = ['terms', 'privacy'] as const;
export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];

/** Change this date with any change to either document. */
export const LEGAL_UPDATED_AT = parseRomeTime('2027-01-10 12:00');

export type LegalDocument = Record<
  Language,
  { heading: string; paragraphs: string[] }[]
>;
