import {
  getInvoicePdfFileName,
  getInvoiceXmlFileName,
  type Invoice,
} from '@corsia/domain';
import type { ReactElement } from 'react';

import { DownloadButton } from '../../components/DownloadButton';

export function InvoiceDownloads({
  invoice,
}: {
  invoice: Invoice;
}): ReactElement {
  const { number, pdfFileId, seller, xmlFileId } = invoice;
  return (
    <span className="inline-group">
      {xmlFileId && number && (
        <DownloadButton
          format="XML"
          fileId={xmlFileId}
          fileName={getInvoiceXmlFileName(seller.vatNumber, number)}
        />
      )}
      {pdfFileId && (
        <DownloadButton
          format="PDF"
          fileId={pdfFileId}
          fileName={getInvoicePdfFileName(invoice)}
        />
      )}
    </span>
  );
}
