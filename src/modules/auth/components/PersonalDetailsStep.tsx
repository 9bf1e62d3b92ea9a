import { isNameLocked, type User } from '@corsia/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, ScreenHeader } from '@/components';

import { usePersonalDetailsForm } from '../hooks/usePersonalDetailsForm';
import { PersonalDetailsFields } from './PersonalDetailsFields';
import { StepHeading } from './StepHeading';

export function PersonalDetailsStep({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const form = usePersonalDetailsForm(user);

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('common:actions.continue')}
          busy={form.isSaving || form.isSaved}
          onPress={form.formik.handleSubmit}
        />
      }
    >
      <StepHeading title={t('details.title')}>
        {t('details.message')}
      </StepHeading>
      <PersonalDetailsFields form={form} isNameLocked={isNameLocked(user)} />
    </Screen>
  );
}
