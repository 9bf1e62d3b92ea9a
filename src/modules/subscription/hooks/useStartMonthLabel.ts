import { parseRomeMonth } from '@corsia/domain';

import { useFormatters } from '@/hooks/useFormatters';

/** Returns a function that turns `2027-02` into `February 2027`. */
export function useStartMonthLabel(): (startMonth: string) => string {
  const { formatMonth } = useFormatters();
  return startMonth => formatMonth(parseRomeMonth(startMonth));
}
