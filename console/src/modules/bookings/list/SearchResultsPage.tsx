import { SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';
import * as z from 'zod';

import { EmptyState } from '../../../components/EmptyState';
import { PageBody } from '../../../components/Page';
import { useLiveList } from '../../../hooks/useLiveList';
import { type BookingQuery, createSearchQuery } from '../queries';
import { BookingsHeader } from './BookingsHeader';
import { BookingTablePanel } from './BookingTablePanel';

function SearchResults({
  searchText,
  query,
}: {
  searchText: string;
  query: BookingQuery;
}): ReactElement {
  const { t } = useTranslation();
  const bookings = useLiveList(query);
  return (
    <BookingTablePanel
      title={t('bookings.search.results', { searchText })}
      list={bookings}
      shownEvent="pickup"
      empty={
        <EmptyState
          icon={SearchX}
          title={t('bookings.search.empty.title')}
          description={t('bookings.search.empty.description')}
        />
      }
    />
  );
}

export function SearchResultsPage(): ReactElement {
  const { t } = useTranslation();
  const searchText = z.string().trim().catch('').parse(useLocation().state);
  const query = createSearchQuery(searchText);

  return (
    <>
      <BookingsHeader />
      <PageBody>
        {query ? (
          <SearchResults searchText={searchText} query={query} />
        ) : (
          <EmptyState
            icon={SearchX}
            title={t('bookings.search.invalid.title')}
            description={t('bookings.search.invalid.description')}
          />
        )}
      </PageBody>
    </>
  );
}
