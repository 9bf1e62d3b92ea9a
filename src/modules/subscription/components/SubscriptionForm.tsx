import {
  calculateMonthlyFee,
  VEHICLE_CATEGORIES,
  YEARLY_MILEAGES_KM,
} from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Chip,
  ChipRow,
  FormCard,
  FormCell,
  SegmentedControl,
  Text,
} from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import { useSubscriptionForm } from '../hooks/useSubscriptionForm';
import { DurationSlider } from './DurationSlider';
import { FeeHeader } from './FeeHeader';
import { IncludedServices } from './IncludedServices';
import { LatestRequestRow } from './LatestRequestRow';
import { StartMonthField } from './StartMonthField';
import { SubscriptionFormFooter } from './SubscriptionFormFooter';

export function SubscriptionForm(): ReactElement {
  const { t } = useTranslation(['subscription', 'common']);
  const { formatInteger } = useFormatters();
  const form = useSubscriptionForm();
  const { terms, updateTerms } = form;

  return (
    <>
      <FormCard footer={<SubscriptionFormFooter form={form} />}>
        <View>
          <FeeHeader
            category={terms.category}
            monthlyFeeCents={calculateMonthlyFee(terms)}
            isIndicative
          />
          <View
            role="radiogroup"
            aria-label={t('form.category')}
            style={styles.categories}
          >
            <ChipRow inset={spacing.lg}>
              {VEHICLE_CATEGORIES.map(category => (
                <Chip
                  key={category}
                  label={t(`common:vehicle.category.${category}`)}
                  selected={category === terms.category}
                  onPress={() => updateTerms({ category })}
                />
              ))}
            </ChipRow>
          </View>
          <FormCell>
            <DurationSlider
              months={terms.months}
              onChange={months => updateTerms({ months })}
            />
            <Text
              variant="overline"
              color="textSecondary"
              style={styles.mileageLabel}
            >
              {t('form.mileage')}
            </Text>
            <SegmentedControl
              label={t('form.mileage')}
              options={YEARLY_MILEAGES_KM.map(value => ({
                value,
                label: formatInteger(value),
              }))}
              value={terms.kmPerYear}
              onChange={kmPerYear => updateTerms({ kmPerYear })}
            />
          </FormCell>
        </View>
        <StartMonthField
          startMonths={form.startMonths}
          value={terms.startMonth}
          onChange={startMonth => updateTerms({ startMonth })}
        />
      </FormCard>
      <LatestRequestRow />
      <IncludedServices />
    </>
  );
}

const styles = StyleSheet.create({
  categories: { paddingTop: spacing.sm },
  mileageLabel: { marginTop: spacing.xs },
});
