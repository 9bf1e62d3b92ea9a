import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  HeroHeader,
  IconButton,
  Logo,
  SegmentedControl,
  Text,
} from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useUserId } from '@/hooks/useUserId';
import { PointsPill } from '@/modules/club/components/PointsPill';
import { homeActions, selectHomeSegment } from '@/store/home.slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { sizes } from '@/theme';

const FORM_OVERLAP = 48;

const SEGMENTS = [
  { value: 'rent', icon: 'key-outline', selectedIcon: 'key' },
  { value: 'chauffeur', icon: 'car-sport-outline', selectedIcon: 'car-sport' },
  { value: 'minibus', icon: 'bus-outline', selectedIcon: 'bus' },
  { value: 'subscription', icon: 'infinite-outline', selectedIcon: 'infinite' },
] as const;

export function HomeHeader(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const segment = useAppSelector(selectHomeSegment);
  const isGuest = useUserId() === null;
  const firstName = useCurrentUser().data?.firstName;

  return (
    <HeroHeader overlap={FORM_OVERLAP}>
      <View style={styles.topRow}>
        <Logo showName />
        {isGuest ? (
          <IconButton
            variant="onHeader"
            icon="person-outline"
            label={t('common:actions.signIn')}
            onPress={() => navigation.navigate('SignIn', {})}
          />
        ) : (
          <PointsPill />
        )}
      </View>
      <Text
        role="heading"
        variant="display"
        color="onInverse"
        numberOfLines={2}
      >
        {firstName ? t('greetingWithName', { firstName }) : t('greeting')}
      </Text>
      <SegmentedControl
        variant="header"
        label={t('segmentsLabel')}
        options={SEGMENTS.map(option => ({
          ...option,
          label: t(`segments.${option.value}`),
        }))}
        value={segment}
        onChange={value => dispatch(homeActions.setSegment(value))}
      />
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  topRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
