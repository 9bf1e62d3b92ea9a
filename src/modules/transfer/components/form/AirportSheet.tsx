import { type Address, AIRPORTS } from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  ListGroup,
  ListRow,
  SegmentedControl,
} from '@/components';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  type AddressField,
  selectTransferDraft,
  transferFormActions,
} from '@/store/transferForm.slice';

const FIELDS: AddressField[] = ['pickup', 'dropOff'];

interface AirportSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Makes an airport the pickup or the drop-off. */
export function AirportSheet({
  isVisible,
  onClose,
}: AirportSheetProps): ReactElement {
  const { t } = useTranslation('transfer');
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectTransferDraft);
  const [chosenField, setChosenField] = useState<AddressField | null>(null);
  const airportField = FIELDS.find(candidate => draft[candidate]?.airportCode);
  const field =
    chosenField ??
    airportField ??
    (draft.pickup && !draft.dropOff ? 'dropOff' : 'pickup');

  function chooseAirport(address: Address): void {
    // The other address moves to the free end of the trip, instead of being overwritten.
    const otherField = field === 'pickup' ? 'dropOff' : 'pickup';
    const shouldSwap = airportField
      ? airportField === otherField
      : draft[field] !== null && draft[otherField] === null;
    if (shouldSwap) {
      dispatch(transferFormActions.swapAddresses());
    }
    dispatch(transferFormActions.chooseAddress({ field, address }));
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => setChosenField(null)}
      title={t('airport.title')}
      fullHeight
    >
      <SegmentedControl
        label={t('airport.direction')}
        options={FIELDS.map(value => ({ value, label: t(`airport.${value}`) }))}
        value={field}
        onChange={setChosenField}
      />
      <ListGroup>
        {AIRPORTS.map(({ title, address }) => (
          <ListRow
            key={title}
            title={title}
            accessory="radio"
            checked={draft[field]?.airportCode === address.airportCode}
            onPress={() => chooseAirport(address)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
