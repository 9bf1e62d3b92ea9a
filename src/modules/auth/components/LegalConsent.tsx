import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components';
import { sizes, spacing } from '@/theme';

const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalConsent(): ReactElement {
  const { t } = useTranslation(['auth', 'profile']);
  const navigation = useNavigation();

  return (
    <View style={styles.consent}>
      <Text variant="caption" color="textSecondary" align="center">
        {t('consent')}
      </Text>
      <View style={styles.links}>
        {LEGAL_DOCUMENTS.map(document => (
          <Touchable
            key={document}
            role="link"
            style={styles.link}
            onPress={() => navigation.navigate('Legal', { document })}
          >
            <Text
              variant="caption"
              color="textSecondary"
              style={styles.linkLabel}
            >
              {t(`profile:legal.${document}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  consent: { marginTop: 'auto' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  link: {
    minHeight: sizes.touchTarget,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  linkLabel: { textDecorationLine: 'underline' },
});
