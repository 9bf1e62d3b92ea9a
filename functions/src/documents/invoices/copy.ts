import type { InvoiceTitle, Language } from '@corsia/domain';

const ENGLISH = {
  titles: {
    invoice: 'Invoice',
    credit_note: 'Credit note',
    receipt: 'Receipt',
    refund_receipt: 'Refund receipt',
  } satisfies Record<InvoiceTitle, string>,
  number: 'No.',
  seller: 'From',
  buyer: 'To',
  taxCode: 'Tax code',
  booking: 'Booking',
  settledOn: { invoice: 'Paid on', credit_note: 'Refunded on' },
  method: 'Method',
  description: 'Description',
  grossAmount: 'VAT included',
  netAmount: 'Taxable amount',
  vat: 'VAT',
  total: { invoice: 'Total paid', credit_note: 'Total refunded' },
  creditedInvoice: 'Corrects invoice',
  copyNote:
    'Courtesy copy. The original is the electronic invoice for the Italian Revenue Agency’s exchange system (SdI).',
  receiptNote:
    'This is not a tax document. Add your invoice details in the Corsia app, under Profile, and we will issue one.',
};

export const INVOICE_COPY: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  it: {
    titles: {
      invoice: 'Fattura',
      credit_note: 'Nota di credito',
      receipt: 'Ricevuta',
      refund_receipt: 'Ricevuta di rimborso',
    },
    number: 'N.',
    seller: 'Fornitore',
    buyer: 'Cliente',
    taxCode: 'C.F.',
    booking: 'Prenotazione',
    settledOn: { invoice: 'Data pagamento', credit_note: 'Data rimborso' },
    method: 'Metodo',
    description: 'Descrizione',
    grossAmount: 'IVA inclusa',
    netAmount: 'Imponibile',
    vat: 'IVA',
    total: { invoice: 'Totale pagato', credit_note: 'Totale rimborsato' },
    creditedInvoice: 'A storno della fattura',
    copyNote:
      'Copia di cortesia. L’originale è la fattura elettronica per il Sistema di Interscambio (SdI) dell’Agenzia delle Entrate.',
    receiptNote:
      'Documento non valido ai fini fiscali. Aggiungi i dati di fatturazione nel Profilo dell’app Corsia e lo sostituiremo con quello fiscale.',
  },
};
