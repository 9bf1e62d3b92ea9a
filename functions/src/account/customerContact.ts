import {
  ApiError,
  type CustomerContact,
  isProfileComplete,
  type User,
} from '@corsia/domain';

export function assertProfileComplete(user: User): void {
  if (!isProfileComplete(user)) {
    throw new ApiError(
      'profile_incomplete',
      `user ${user.id} has no name or phone`,
    );
  }
}

export function copyCustomerContact({
  firstName,
  lastName,
  email,
  phone,
}: User): CustomerContact {
  return { firstName, lastName, email, phone };
}
