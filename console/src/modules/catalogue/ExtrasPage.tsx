import { type Extra, EXTRA_KINDS } from '@corsia/domain';
import { PackagePlus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  createOptions,
  FieldGrid,
  SelectField,
} from '../../forms/fields';
import { formatAmountText, parseAmountCents } from '../../forms/numberText';
import { OperationDialog } from '../../forms/OperationDialog';
import { useFormatters } from '../../hooks/useFormatters';
import { CataloguePage, type EditorProps } from './CataloguePage';
import { LocalizedNameFields } from './LocalizedNameFields';

function ExtraEditor({
  id,
  item,
  ...dialogProps
}: EditorProps<Extra>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  return (
    <OperationDialog
      {...dialogProps}
      operation="saveExtra"
      initialValues={{
        name: item?.name ?? { it: '', en: '' },
        kind: item?.kind ?? 'other',
        pricePerDayCents: item
          ? formatAmountText(item.pricePerDayCents, language)
          : '',
      }}
      buildInput={values => ({
        ...values,
        id,
        pricePerDayCents: parseAmountCents(values.pricePerDayCents),
      })}
    >
      {() => (
        <>
          <LocalizedNameFields name="name" />
          <FieldGrid>
            <SelectField
              name="kind"
              label={t('catalogue.extras.kind')}
              options={createOptions(EXTRA_KINDS, kind =>
                t(`catalogue.extras.kinds.${kind}`),
              )}
            />
            <AmountField
              name="pricePerDayCents"
              label={t('catalogue.dailyPrice')}
            />
          </FieldGrid>
        </>
      )}
    </OperationDialog>
  );
}

export function ExtrasPage(): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, language } = useFormatters();
  return (
    <CataloguePage
      section="extras"
      icon={PackagePlus}
      sortField={`name.${language}`}
      getName={extra => extra.name[language]}
      editor={ExtraEditor}
      columns={[
        {
          header: t('catalogue.extras.kind'),
          renderCell: ({ kind }) => t(`catalogue.extras.kinds.${kind}`),
        },
        {
          header: t('catalogue.dailyPrice'),
          width: 130,
          isEndAligned: true,
          renderCell: extra => formatAmount(extra.pricePerDayCents),
        },
      ]}
    />
  );
}
