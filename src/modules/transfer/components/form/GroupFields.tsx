import { MAX_INSTANT_QUOTE_PASSENGERS } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Chip,
  ChipRow,
  Divider,
  FormCell,
  Text,
  TextField,
} from '@/components';

import type { TransferFormState } from '../../hooks/useTransferForm';

const GROUP_SIZES = [8, 12, 19, 30, 50];
const OCCASIONS = ['wedding', 'business', 'party', 'tour', 'sport'] as const;

/** What the minibus form adds: shortcuts for the group's size, and the event. */
export function GroupFields({
  form,
}: {
  form: TransferFormState;
}): ReactElement {
  const { values, errors, setPassengers, updateDraft } = form;
  const { t } = useTranslation('transfer');

  return (
    <View>
      <FormCell>
        <ChipRow wrap>
          {GROUP_SIZES.map(size => (
            <Chip
              key={size}
              label={String(size)}
              selected={values.passengers === size}
              onPress={() => setPassengers(size)}
            />
          ))}
        </ChipRow>
        <Text variant="caption" color="textSecondary">
          {t(
            values.passengers > MAX_INSTANT_QUOTE_PASSENGERS
              ? 'form.largeGroupHint'
              : 'form.minibusHint',
            {
              limit: MAX_INSTANT_QUOTE_PASSENGERS,
            },
          )}
        </Text>
      </FormCell>
      <Divider />
      <FormCell>
        <TextField
          label={t('form.eventName')}
          placeholder={t('form.eventPlaceholder')}
          value={values.eventName}
          error={errors.eventName}
          returnKeyType="done"
          onChangeText={eventName => updateDraft({ eventName })}
        />
        <ChipRow wrap>
          {OCCASIONS.map(occasion => {
            const label = t(`occasions.${occasion}`);
            const isSelected = values.eventName === label;
            return (
              <Chip
                key={occasion}
                label={label}
                selected={isSelected}
                onPress={() =>
                  updateDraft({ eventName: isSelected ? '' : label })
                }
              />
            );
          })}
        </ChipRow>
      </FormCell>
    </View>
  );
}
