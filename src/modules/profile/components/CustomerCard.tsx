import {
  formatFullName,
  formatPhoneNumber,
  isProfileComplete,
  type User,
} from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Icon, Text } from '@/components';
import { spacing } from '@/theme';

export function CustomerCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const isComplete = isProfileComplete(user);

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Account')}>
      <Avatar
        name={isComplete ? formatFullName(user) : user.email}
        size={60}
        variant="primary"
      />
      <View style={styles.texts}>
        <Text variant="headline" numberOfLines={2}>
          {isComplete ? formatFullName(user) : t('completeProfile')}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {user.email}
        </Text>
        {isComplete && (
          <Text variant="caption" color="textSecondary">
            {formatPhoneNumber(user.phone)}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
