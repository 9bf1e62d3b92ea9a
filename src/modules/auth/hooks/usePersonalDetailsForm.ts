import {
  formatPhoneNumber,
  type PersonalDetails,
  personalDetailsSchema,
  type User,
} from '@corsia/domain';
import { useMutation } from '@tanstack/react-query';
import { type FormikContextType, useFormik } from 'formik';

import { useFormValidator } from '@/hooks/useFormValidator';
import { useServices } from '@/hooks/useServices';

export interface PersonalDetailsForm {
  formik: FormikContextType<PersonalDetails>;
  isSaving: boolean;
  isSaved: boolean;
  saveError: Error | null;
}

export function usePersonalDetailsForm({
  id,
  firstName,
  lastName,
  phone,
}: User): PersonalDetailsForm {
  const { account } = useServices();
  const save = useMutation({
    mutationFn: (details: PersonalDetails) =>
      account.updateProfile(id, details),
  });
  const formik = useFormik({
    initialValues: { firstName, lastName, phone: formatPhoneNumber(phone) },
    validate: useFormValidator(personalDetailsSchema),
    onSubmit: values => save.mutate(personalDetailsSchema.parse(values)),
  });

  return {
    formik,
    isSaving: save.isPending,
    isSaved: save.isSuccess,
    saveError: save.error,
  };
}
