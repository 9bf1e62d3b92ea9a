import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import logoUrl from '../assets/logo.svg';

export function Brand(): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="brand">
      <img src={logoUrl} alt="" width={26} height={26} />
      <strong>Corsia</strong>
      <span>{t('common.productName')}</span>
    </div>
  );
}
