import { mergeErrorDomains } from '../../merge-error-domains';
import account from './account.json';
import bookings from './bookings.json';
import chat from './chat.json';
import common from './common.json';
import commutes from './commutes.json';
import maps from './maps.json';
import matching from './matching.json';
import review from './review.json';
import rides from './rides.json';
import safety from './safety.json';
import tracking from './tracking.json';
import trust from './trust.json';
import wallet from './wallet.json';

export const errorNamespaces = mergeErrorDomains([
  account,
  bookings,
  chat,
  common,
  commutes,
  maps,
  matching,
  review,
  rides,
  safety,
  tracking,
  trust,
  wallet,
]);
