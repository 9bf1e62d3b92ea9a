import { type InvoiceDetailsField, ITALY } from '@corsia/domain';
import type { TextInputProps } from 'react-native';

const CODE_INPUT: TextInputProps = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
};

export function getInputProps(
  field: InvoiceDetailsField,
  country: string,
): TextInputProps {
  const numberInput: TextInputProps =
    country === ITALY ? { inputMode: 'numeric' } : CODE_INPUT;
  const propsByField: Record<InvoiceDetailsField, TextInputProps> = {
    companyName: {
      autoCapitalize: 'words',
      autoCorrect: false,
      textContentType: 'organizationName',
    },
    vatNumber: numberInput,
    invoiceTaxCode: CODE_INPUT,
    street: { autoCapitalize: 'words', autoComplete: 'street-address' },
    postalCode: { ...numberInput, autoComplete: 'postal-code' },
    city: { autoCapitalize: 'words', textContentType: 'addressCity' },
    province: CODE_INPUT,
    recipientCode: CODE_INPUT,
    pecAddress: {
      inputMode: 'email',
      autoCapitalize: 'none',
      autoCorrect: false,
    },
  };
  return propsByField[field];
}
