import {
  EMAIL_CODE_VALIDITY_MINUTES,
  type Language,
  type Seller,
  type User,
} from '@corsia/domain';

import { composeEmail } from '../notifications/composeEmail';
import type { Email } from '../providers/mailer';

const TEXTS = {
  en: {
    codeSubject: (code: string) => `${code} is your Corsia code`,
    codeHeadings: {
      sign_in: 'Sign in to Corsia',
      email_change: 'Confirm your new email',
    },
    codeInstruction: `Enter this code in the app. It works once, for ${EMAIL_CODE_VALIDITY_MINUTES} minutes.`,
    codeLabel: 'Your code',
    codeFootnote:
      'We will never ask you for this code. If you did not request it, you can ignore this email.',
    changedHeading: 'Your email has changed',
    changedBody: (newEmail: string) =>
      `Your Corsia account now uses ${newEmail}.`,
    changedFootnote: 'If this was not you, contact us straight away.',
  },
  it: {
    codeSubject: (code: string) => `${code} è il tuo codice Corsia`,
    codeHeadings: {
      sign_in: 'Accedi a Corsia',
      email_change: 'Conferma la nuova email',
    },
    codeInstruction: `Inserisci questo codice nell’app. Vale una sola volta, per ${EMAIL_CODE_VALIDITY_MINUTES} minuti.`,
    codeLabel: 'Il tuo codice',
    codeFootnote:
      'Non ti chiederemo mai questo codice. Se non l’hai richiesto tu, ignora questa email.',
    changedHeading: 'La tua email è cambiata',
    changedBody: (newEmail: string) =>
      `Il tuo account Corsia ora usa l’indirizzo ${newEmail}.`,
    changedFootnote: 'Se non riconosci questa modifica, contattaci subito.',
  },
};

interface CodeEmail {
  to: string;
  purpose: 'sign_in' | 'email_change';
  code: string;
  language: Language;
}

export function composeCodeEmail(
  seller: Seller,
  { to, purpose, code, language }: CodeEmail,
): Email {
  const texts = TEXTS[language];
  return composeEmail(seller, {
    to,
    language,
    subject: texts.codeSubject(code),
    heading: texts.codeHeadings[purpose],
    paragraphs: [texts.codeInstruction],
    highlight: { label: texts.codeLabel, value: code },
    footnote: texts.codeFootnote,
  });
}

/** Goes to the previous address, so that its owner notices a change that they did not make. */
export function composeEmailChangedNotice(
  seller: Seller,
  { email, language }: User,
  newEmail: string,
): Email {
  const texts = TEXTS[language];
  return composeEmail(seller, {
    to: email,
    language,
    subject: texts.changedHeading,
    heading: texts.changedHeading,
    paragraphs: [texts.changedBody(newEmail)],
    footnote: texts.changedFootnote,
  });
}
