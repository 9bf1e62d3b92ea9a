import { ALWAYS_OPEN_HOURS, formatOpenHours } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import type { BranchMatch } from '../utils/searchBranches';

interface BranchRowProps {
  match: BranchMatch;
  isSelected?: boolean;
  showAddress?: boolean;
  onPress?: () => void;
}

export function BranchRow({
  match: { branch, distanceKm },
  isSelected = false,
  showAddress = false,
  onPress,
}: BranchRowProps): ReactElement {
  const { t } = useTranslation('rental');
  const { formatInteger } = useFormatters();
  const openHours =
    branch.openHours === ALWAYS_OPEN_HOURS
      ? t('branches.alwaysOpen')
      : t('branches.openHours', {
          openHours: formatOpenHours(branch.openHours),
        });

  return (
    <ListRow
      icon={branch.isAirport ? 'airplane-outline' : 'business-outline'}
      iconVariant="tile"
      title={branch.name}
      subtitle={showAddress ? `${branch.address}\n${openHours}` : openHours}
      value={
        distanceKm === null
          ? undefined
          : t('kilometres', { distance: formatInteger(Math.ceil(distanceKm)) })
      }
      trailing={
        isSelected && <Icon name="checkmark-circle" size={22} color="primary" />
      }
      accessory="none"
      onPress={onPress}
    />
  );
}
