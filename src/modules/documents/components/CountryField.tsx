import {
  COUNTRY_CODES,
  getCountryName,
  ITALY,
  type Language,
  listCountryNames,
  normalizeSearchText,
} from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  Divider,
  EmptyState,
  ListGroup,
  ListRow,
  TextField,
} from '@/components';
import { useActiveLanguage } from '@/hooks/useActiveLanguage';
import { spacing } from '@/theme';

interface CountryFieldProps {
  country: string;
  onChange: (country: string) => void;
}

/** Italy first, then the others by name. */
function searchCountries(searchText: string, language: Language): string[] {
  const term = normalizeSearchText(searchText);
  return COUNTRY_CODES.map(code => ({
    code,
    names: normalizeSearchText(listCountryNames(code, language).join(' ')),
  }))
    .filter(({ names }) => names.includes(term))
    .sort(
      (first, second) =>
        Number(second.code === ITALY) - Number(first.code === ITALY) ||
        (first.names < second.names ? -1 : 1),
    )
    .map(({ code }) => code);
}

function CountryList({ country, onChange }: CountryFieldProps): ReactElement {
  const { t } = useTranslation('documents');
  const language = useActiveLanguage();
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <View style={styles.search}>
        <TextField
          label={t('details.searchCountry')}
          placeholder={t('details.searchCountry')}
          hideLabel
          icon="search"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlatList
        data={searchCountries(searchText, language)}
        keyExtractor={code => code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={15}
        style={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="earth-outline"
            title={t('details.noCountryTitle')}
            message={t('details.noCountryMessage')}
          />
        }
        renderItem={({ item: code }) => (
          <ListRow
            title={getCountryName(code, language)}
            accessory="radio"
            checked={code === country}
            onPress={() => onChange(code)}
          />
        )}
      />
    </>
  );
}

export function CountryField({
  country,
  onChange,
}: CountryFieldProps): ReactElement {
  const { t } = useTranslation('documents');
  const language = useActiveLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function selectCountry(code: string): void {
    onChange(code);
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="earth-outline"
          title={t('details.country')}
          value={getCountryName(country, language)}
          onPress={openSheet}
        />
      </ListGroup>
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('details.country')}
        scrollable={false}
        padded={false}
        fullHeight
      >
        <CountryList country={country} onChange={selectCountry} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter },
  list: { flex: 1, paddingHorizontal: spacing.xs },
});
