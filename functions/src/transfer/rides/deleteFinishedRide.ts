import type { BookingListener } from '../../core/feature';

/** The booking keeps the driver's name and plate. The last position, and the driver's token, end with the trip. */
export const deleteFinishedRide: BookingListener = async (
  { database },
  { previous, current },
) => {
  if (
    current.type !== 'rental' &&
    current.driver &&
    !current.isActive &&
    previous?.isActive !== false
  ) {
    await database.getReference('rides', current.id).delete();
  }
};
