import { EMAIL_CODE_LENGTH } from '@corsia/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components';
import { createThemedStyles, radii, spacing, useTheme } from '@/theme';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** A pasted code replaces the previous digits, and so does a digit typed after a complete code. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const newDigits =
    digits.length > EMAIL_CODE_LENGTH
      ? digits.slice(previousCode.length)
      : digits;
  return newDigits.slice(0, EMAIL_CODE_LENGTH);
}

/** One invisible input lies over the cells, so that autofill, paste and screen readers see a single field. */
export function CodeInput({
  code,
  isInvalid,
  onChange,
}: CodeInputProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: EMAIL_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isFocused && index === code.length && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <Text variant="title" tabular>
              {code.charAt(index)}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code.label')}
        value={code}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={scheme}
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={text => onChange(extractCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderColor: colors.error },
  // iOS ignores touches on a view whose opacity is below 0.01. The small font keeps the caret at the end.
  input: { opacity: 0.02, fontSize: 1, color: colors.surface },
}));
