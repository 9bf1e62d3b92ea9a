import activity from './activity.json';
import auth from './auth.json';
import bookings from './bookings.json';
import catalogue from './catalogue.json';
import chat from './chat.json';
import common from './common.json';
import errors from './errors.json';
import identity from './identity.json';
import invoices from './invoices.json';
import requests from './requests.json';

export const en = {
  activity,
  auth,
  bookings,
  catalogue,
  chat,
  common,
  errors,
  identity,
  invoices,
  requests,
};
