import type { ReactElement } from 'react';

import { Screen } from '@/components';
import { RentalSearchForm } from '@/modules/rental/components/RentalSearchForm';
import { selectHomeSegment } from '@/store/home.slice';
import { useAppSelector } from '@/store/hooks';

import { FleetSection } from '../components/FleetSection';
import { HomeHeader } from '../components/HomeHeader';

export function HomeScreen(): ReactElement {
  const segment = useAppSelector(selectHomeSegment);

  return (
    <Screen hero={<HomeHeader />}>
      {segment === 'rent' && <RentalSearchForm />}
      {segment === 'rent' && <FleetSection />}
    </Screen>
  );
}
