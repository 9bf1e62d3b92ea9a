import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHeader, PageTabs } from '../../components/Page';

const SECTIONS = [
  'branches',
  'vehicles',
  'units',
  'extras',
  'rewards',
] as const;

export function CatalogueHeader({
  actions,
}: {
  actions?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const tabs = SECTIONS.map(section => ({
    path: `/catalogue/${section}`,
    label: t(`catalogue.${section}.title`),
  }));
  return (
    <PageHeader
      title={t('catalogue.title')}
      accessory={<PageTabs label={t('catalogue.title')} tabs={tabs} />}
      actions={actions}
    />
  );
}
