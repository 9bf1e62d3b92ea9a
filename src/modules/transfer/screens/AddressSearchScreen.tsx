import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Screen, ScreenHeader, TextField } from '@/components';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { AddressResults } from '../components/address/AddressResults';
import { AddressShortcuts } from '../components/address/AddressShortcuts';

export function AddressSearchScreen({
  route,
}: RootScreenProps<'AddressSearch'>): ReactElement {
  const { field } = route.params;
  const { t } = useTranslation('transfer');
  const [inputText, setInputText] = useState('');
  const searchText = inputText.trim();

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t(`address.${field}`)} />
          <View style={styles.searchBox}>
            <TextField
              hideLabel
              icon="search"
              label={t('address.searchLabel')}
              placeholder={t('address.searchPlaceholder')}
              value={inputText}
              onChangeText={setInputText}
              autoFocus
              autoCorrect={false}
              autoCapitalize="words"
              returnKeyType="search"
              trailing={
                inputText !== '' && (
                  <IconButton
                    icon="close-circle"
                    variant="plain"
                    label={t('address.clear')}
                    onPress={() => setInputText('')}
                  />
                )
              }
            />
          </View>
        </>
      }
    >
      {searchText ? (
        <AddressResults field={field} searchText={searchText} />
      ) : (
        <AddressShortcuts field={field} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBox: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
