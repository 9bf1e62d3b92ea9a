import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import { useDevice } from '@/hooks/useDevice';

/** Returns a function that opens the system share sheet with a stored PDF. */
export function useDocumentShare(): (uri: string, fileName: string) => void {
  const { t } = useTranslation('documents');
  const { share } = useDevice();

  return (uri, fileName) => {
    share
      .shareFile({ uri, fileName, mimeType: 'application/pdf' })
      .catch(() => showToast(t('viewer.shareFailed'), 'error'));
  };
}
