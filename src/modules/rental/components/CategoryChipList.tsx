import { VEHICLE_CATEGORIES, type VehicleCategory } from '@corsia/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components';

interface CategoryChipListProps {
  /** `null` selects All. */
  value: VehicleCategory | null;
  onChange: (category: VehicleCategory | null) => void;
}

export function CategoryChipList({
  value,
  onChange,
}: CategoryChipListProps): ReactNode {
  const { t } = useTranslation(['rental', 'common']);

  return [null, ...VEHICLE_CATEGORIES].map(category => (
    <Chip
      key={category ?? 'all'}
      label={
        category
          ? t(`common:vehicle.category.${category}`)
          : t('filters.allCategories')
      }
      selected={category === value}
      onPress={() => onChange(category)}
    />
  ));
}
