import {
  type Branch,
  formatOpenHours,
  formatPhoneNumber,
} from '@corsia/domain';
import { MapPin } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckboxField, FieldGrid, TextField } from '../../forms/fields';
import { parseDecimal } from '../../forms/numberText';
import { OperationDialog } from '../../forms/OperationDialog';
import { CataloguePage, type EditorProps } from './CataloguePage';

const NEW_BRANCH = {
  name: '',
  city: '',
  address: '',
  phone: '',
  lat: '',
  lng: '',
  isAirport: false,
  openHours: '08:00-20:00',
};

function BranchEditor({
  id,
  item,
  ...dialogProps
}: EditorProps<Branch>): ReactElement {
  const { t } = useTranslation();
  return (
    <OperationDialog
      {...dialogProps}
      operation="saveBranch"
      initialValues={
        item
          ? {
              ...item,
              phone: formatPhoneNumber(item.phone),
              lat: String(item.lat),
              lng: String(item.lng),
            }
          : NEW_BRANCH
      }
      buildInput={values => ({
        ...values,
        id,
        lat: parseDecimal(values.lat),
        lng: parseDecimal(values.lng),
      })}
    >
      {() => (
        <>
          <FieldGrid>
            <TextField name="name" label={t('catalogue.name')} />
            <TextField name="city" label={t('catalogue.branches.city')} />
          </FieldGrid>
          <TextField name="address" label={t('catalogue.branches.address')} />
          <FieldGrid>
            <TextField
              name="lat"
              label={t('catalogue.branches.latitude')}
              inputMode="decimal"
            />
            <TextField
              name="lng"
              label={t('catalogue.branches.longitude')}
              inputMode="decimal"
            />
          </FieldGrid>
          <FieldGrid>
            <TextField
              name="phone"
              type="tel"
              label={t('common.customer.phone')}
            />
            <TextField
              name="openHours"
              label={t('catalogue.branches.openHours')}
              hint={t('catalogue.branches.openHoursHint')}
            />
          </FieldGrid>
          <CheckboxField
            name="isAirport"
            label={t('catalogue.branches.isAirport')}
          />
        </>
      )}
    </OperationDialog>
  );
}

export function BranchesPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <CataloguePage
      section="branches"
      icon={MapPin}
      sortField="name"
      getName={branch => branch.name}
      editor={BranchEditor}
      columns={[
        {
          header: t('catalogue.branches.address'),
          renderCell: branch => branch.address,
        },
        {
          header: t('common.customer.phone'),
          width: 160,
          renderCell: branch => formatPhoneNumber(branch.phone),
        },
        {
          header: t('catalogue.branches.openHours'),
          width: 130,
          isEndAligned: true,
          renderCell: branch => formatOpenHours(branch.openHours),
        },
      ]}
    />
  );
}
