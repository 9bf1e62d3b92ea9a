import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components';
import type { LegalDocumentName } from '@/modules/profile/legal/legalDocument';
import { sizes, spacing } from '@/theme';

function LegalLink({
  document,
}: {
  document: LegalDocumentName;
}): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();

  return (
    <Touchable
      role="link"
      style={styles.link}
      onPress={() => navigation.navigate('Legal', { document })}
    >
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        style={styles.linkLabel}
      >
        {t(`legal.${document}`)}
      </Text>
    </Touchable>
  );
}

export function LegalConsent(): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <View style={styles.consent}>
      <Text variant="caption" color="textSecondary" align="center">
        {t('consent.lead')}
      </Text>
      <View style={styles.links}>
        <LegalLink document="terms" />
        <Text variant="caption" color="textSecondary">
          {t('consent.conjunction')}
        </Text>
        <LegalLink document="privacy" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  consent: { marginTop: 'auto' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  linkLabel: { textDecorationLine: 'underline' },
});
