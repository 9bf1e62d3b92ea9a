import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Text, VehicleImage } from '@/components';
import { spacing } from '@/theme';

export function GuestInvitation(): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const navigation = useNavigation();

  return (
    <Card padded={false}>
      <VehicleImage
        illustrationKey="suv-green"
        showGradient
        style={styles.vehicle}
      />
      <View style={styles.content}>
        <Text role="heading" variant="title">
          {t('guest.title')}
        </Text>
        <Text color="textSecondary">{t('guest.message')}</Text>
        <Button
          label={t('auth:email.title')}
          style={styles.action}
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  vehicle: { width: '100%' },
  content: { gap: spacing.xs, padding: spacing.lg },
  action: { marginTop: spacing.md },
});
