import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';

import { useConnection } from '../hooks/useConnection';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { fetchFile, saveBlob } from '../services/files.service';
import { Button } from './Button';

interface DownloadButtonProps {
  format: 'PDF' | 'XML';
  fileId: string;
  fileName: string;
}

export function DownloadButton({
  format,
  fileId,
  fileName,
}: DownloadButtonProps): ReactElement {
  const { t } = useTranslation();
  const connection = useConnection();
  const { getErrorMessage } = useErrorMessage();
  const download = useMutation({
    mutationFn: async () =>
      saveBlob(await fetchFile(connection, fileId), fileName),
    onError: error => toast.error(getErrorMessage(error)),
  });

  return (
    <Button
      variant="ghost"
      icon={Download}
      isBusy={download.isPending}
      aria-label={t('common.download', { format, fileName })}
      onClick={() => download.mutate()}
    >
      {format}
    </Button>
  );
}
