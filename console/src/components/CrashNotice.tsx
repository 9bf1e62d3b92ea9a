import { TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function CrashNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <main role="alert">
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        description={t('common.crash.description')}
      />
    </main>
  );
}
