import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroHeader, IconButton, Logo, Text, VehicleImage } from '@/components';
import { spacing } from '@/theme';

/** `isCompact` leaves out the tagline and the car, so that the form stays above the keyboard. */
export function SignInHero({
  isCompact,
}: {
  isCompact: boolean;
}): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();

  return (
    <HeroHeader rounded={false}>
      <View style={styles.topBar}>
        <Logo showName color="onInverse" />
        <IconButton
          variant="onHeader"
          icon="close"
          label={t('common:actions.close')}
          onPress={() => navigation.goBack()}
        />
      </View>
      {!isCompact && (
        <>
          <Text variant="display" color="onInverse" style={styles.tagline}>
            {t('tagline')}
          </Text>
          <VehicleImage
            illustrationKey="electric-fastback-white"
            showGradient={false}
            style={styles.vehicle}
          />
        </>
      )}
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tagline: { marginTop: spacing.sm },
  vehicle: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    marginBottom: -spacing.sm,
  },
});
