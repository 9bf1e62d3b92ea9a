import { MapPin } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, NavLink, useParams } from 'react-router';

import { EmptyState } from '../../components/EmptyState';
import { ListContent } from '../../components/QueryContent';
import { SplitView } from '../../components/SplitView';
import { useLiveList } from '../../hooks/useLiveList';
import { BranchUnits } from './BranchUnits';
import { CatalogueHeader } from './CatalogueHeader';

export function UnitsPage(): ReactElement {
  const { t } = useTranslation();
  const { branchId } = useParams();
  const list = useLiveList({
    collection: 'branches',
    order: [['name', 'asc']],
  });
  const selectedBranch = list.data?.find(({ id }) => id === branchId);
  const firstBranch = list.data?.[0];

  return (
    <>
      <CatalogueHeader />
      <SplitView
        listLabel={t('catalogue.branches.title')}
        list={
          <ListContent
            list={list}
            empty={
              <EmptyState
                icon={MapPin}
                title={t('catalogue.branches.empty.title')}
                description={t('catalogue.branches.empty.description')}
              />
            }
          >
            {branches =>
              branches.map(({ id, name }) => (
                <NavLink
                  key={id}
                  className="queue-link row-link"
                  to={`/catalogue/units/${id}`}
                >
                  {name}
                </NavLink>
              ))
            }
          </ListContent>
        }
      >
        {selectedBranch ? (
          <BranchUnits key={selectedBranch.id} branch={selectedBranch} />
        ) : (
          firstBranch && (
            <Navigate to={`/catalogue/units/${firstBranch.id}`} replace />
          )
        )}
      </SplitView>
    </>
  );
}
