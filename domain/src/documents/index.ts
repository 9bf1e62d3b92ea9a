export * from './contracts';
export * from './countries';
export * from './invoiceDetails';
export * from './invoiceDetailsValues';
export * from './invoices';
export * from './models';
export * from './operations';
export * from './vat';
