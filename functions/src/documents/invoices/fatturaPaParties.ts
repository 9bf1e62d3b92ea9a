import {
  DEFAULT_RECIPIENT_CODE,
  FOREIGN_RECIPIENT_CODE,
  getTransmissionId,
  type InvoiceDetails,
  ITALY,
  type Seller,
} from '@corsia/domain';
import unidecode from 'unidecode';

import type { NumberedInvoice } from './numberedInvoice';

// The schema is a sequence, so the order of the keys in this file and in renderInvoiceXml.ts matters.

export const TRANSMISSION_FORMAT = 'FPR12';
const ORDINARY_TAX_REGIME = 'RF01';
const FOREIGN_POSTAL_CODE = '00000';
/** SdI requires a tax id, and does not check a foreign one. */
const FOREIGN_CONSUMER_TAX_ID = '99999999999';

/** The schema allows only Latin-1, so other characters are transliterated: `Łukasz` becomes `Lukasz`. */
export function convertToSchemaText(text: string, maxLength: number): string {
  const latinText = text
    .normalize('NFC')
    .replace(/[^\x20-\x7e\xa0-\xff]/gu, character =>
      unidecode(character).replace(/[^\x20-\x7e]/g, ' '),
    )
    .replace(/\s+/g, ' ')
    .trim();
  return latinText.slice(0, maxLength) || '-';
}

function buildAddress(
  address: Pick<
    InvoiceDetails,
    'street' | 'postalCode' | 'city' | 'province' | 'country'
  >,
): object {
  const isItalian = address.country === ITALY;
  return {
    Indirizzo: convertToSchemaText(address.street, 60),
    CAP: isItalian ? address.postalCode : FOREIGN_POSTAL_CODE,
    Comune: convertToSchemaText(
      isItalian ? address.city : `${address.city} ${address.postalCode}`,
      60,
    ),
    Provincia: address.province ?? undefined,
    Nazione: address.country,
  };
}

export function buildTransmission({
  buyer,
  number,
  seller,
}: NumberedInvoice): object {
  const recipientCode =
    buyer.country === ITALY
      ? (buyer.recipientCode ?? DEFAULT_RECIPIENT_CODE)
      : FOREIGN_RECIPIENT_CODE;
  const pecAddress =
    recipientCode === DEFAULT_RECIPIENT_CODE ? buyer.pecAddress : null;
  return {
    IdTrasmittente: { IdPaese: ITALY, IdCodice: seller.vatNumber },
    ProgressivoInvio: getTransmissionId(number),
    FormatoTrasmissione: TRANSMISSION_FORMAT,
    CodiceDestinatario: recipientCode,
    PECDestinatario: pecAddress ?? undefined,
  };
}

export function buildSeller(seller: Seller): object {
  return {
    DatiAnagrafici: {
      IdFiscaleIVA: { IdPaese: ITALY, IdCodice: seller.vatNumber },
      Anagrafica: {
        Denominazione: convertToSchemaText(seller.companyName, 80),
      },
      RegimeFiscale: ORDINARY_TAX_REGIME,
    },
    Sede: buildAddress({ ...seller, country: ITALY }),
  };
}

export function buildBuyer({ buyer, customer }: NumberedInvoice): object {
  const taxId =
    buyer.vatNumber ??
    (buyer.country === ITALY ? null : FOREIGN_CONSUMER_TAX_ID);
  return {
    DatiAnagrafici: {
      IdFiscaleIVA: taxId
        ? { IdPaese: buyer.country, IdCodice: taxId }
        : undefined,
      CodiceFiscale: buyer.invoiceTaxCode ?? undefined,
      Anagrafica: buyer.companyName
        ? { Denominazione: convertToSchemaText(buyer.companyName, 80) }
        : {
            Nome: convertToSchemaText(customer.firstName, 60),
            Cognome: convertToSchemaText(customer.lastName, 60),
          },
    },
    Sede: buildAddress(buyer),
  };
}
