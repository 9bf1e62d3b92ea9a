import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen, SegmentedControl, Text } from '@/components';
import { useActiveLanguage } from '@/hooks/useActiveLanguage';
import { useFormatters } from '@/hooks/useFormatters';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { LEGAL_DOCUMENT_NAMES, LEGAL_UPDATED_AT } from '../legal/legalDocument';
import { PRIVACY_NOTICE } from '../legal/privacyNotice';
import { TERMS_OF_SERVICE } from '../legal/termsOfService';

const DOCUMENTS = { terms: TERMS_OF_SERVICE, privacy: PRIVACY_NOTICE };

export function LegalScreen({
  navigation,
  route,
}: RootScreenProps<'Legal'>): ReactElement {
  const { t } = useTranslation('profile');
  const language = useActiveLanguage();
  const { formatLongDate } = useFormatters();
  const documentName = route.params.document;

  return (
    <Screen title={t('legal.title')}>
      <SegmentedControl
        label={t('legal.title')}
        options={LEGAL_DOCUMENT_NAMES.map(value => ({
          value,
          label: t(`legal.${value}`),
        }))}
        value={documentName}
        onChange={document => navigation.setParams({ document })}
      />
      <Text variant="caption" color="textSecondary">
        {t('legal.updated', { date: formatLongDate(LEGAL_UPDATED_AT) })}
      </Text>
      {DOCUMENTS[documentName][language].map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" variant="headline">
            {heading}
          </Text>
          {paragraphs.map(paragraph => (
            <Text key={paragraph} selectable color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.sm },
});
