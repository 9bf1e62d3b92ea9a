import { type Reward, TIERS } from '@corsia/domain';
import { Gift } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import {
  AmountField,
  CheckboxField,
  createOptions,
  FieldGrid,
  SelectField,
  TextField,
} from '../../forms/fields';
import {
  formatAmountText,
  parseAmountCents,
  parseInteger,
} from '../../forms/numberText';
import { OperationDialog } from '../../forms/OperationDialog';
import { useFormatters } from '../../hooks/useFormatters';
import { CataloguePage, type EditorProps } from './CataloguePage';
import { LocalizedNameFields } from './LocalizedNameFields';

function RewardEditor({
  id,
  item,
  ...dialogProps
}: EditorProps<Reward>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  return (
    <OperationDialog
      {...dialogProps}
      operation="saveReward"
      initialValues={{
        title: item?.title ?? { it: '', en: '' },
        costPoints: item ? String(item.costPoints) : '',
        valueCents: item ? formatAmountText(item.valueCents, language) : '',
        minTier: item?.minTier ?? 'base',
        active: item?.active ?? true,
      }}
      buildInput={values => ({
        ...values,
        id,
        costPoints: parseInteger(values.costPoints),
        valueCents: parseAmountCents(values.valueCents),
      })}
    >
      {() => (
        <>
          <LocalizedNameFields name="title" />
          <FieldGrid>
            <TextField
              name="costPoints"
              label={t('catalogue.rewards.cost')}
              inputMode="numeric"
            />
            <AmountField
              name="valueCents"
              label={t('catalogue.rewards.value')}
            />
            <SelectField
              name="minTier"
              label={t('catalogue.rewards.minTier')}
              options={createOptions(TIERS, tier => t(`common.tiers.${tier}`))}
            />
          </FieldGrid>
          <CheckboxField
            name="active"
            label={t('catalogue.rewards.isActive')}
          />
        </>
      )}
    </OperationDialog>
  );
}

export function RewardsPage(): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatInteger, language } = useFormatters();
  return (
    <CataloguePage
      section="rewards"
      icon={Gift}
      sortField="costPoints"
      getName={reward => reward.title[language]}
      editor={RewardEditor}
      columns={[
        {
          header: t('common.status'),
          width: 130,
          renderCell: ({ active }) => (
            <Badge tone={active ? 'success' : 'neutral'}>
              {t(
                active
                  ? 'catalogue.rewards.active'
                  : 'catalogue.rewards.hidden',
              )}
            </Badge>
          ),
        },
        {
          header: t('catalogue.rewards.minTier'),
          width: 130,
          renderCell: ({ minTier }) => t(`common.tiers.${minTier}`),
        },
        {
          header: t('catalogue.rewards.cost'),
          width: 130,
          isEndAligned: true,
          renderCell: reward => formatInteger(reward.costPoints),
        },
        {
          header: t('catalogue.rewards.value'),
          width: 130,
          isEndAligned: true,
          renderCell: reward => formatAmount(reward.valueCents),
        },
      ]}
    />
  );
}
