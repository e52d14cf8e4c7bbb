import { account } from './account';
import { address } from './address';
import { archive } from './archive';
import { auth } from './auth';
import { common } from './common';
import { consignments } from './consignments';
import { fees } from './fees';
import { home } from './home';
import { lockers } from './lockers';
import { payments } from './payments';
import { postalCodes } from './postalCodes';
import { savedItems } from './savedItems';
import { servicePoints } from './servicePoints';
import { settings } from './settings';
import { shop } from './shop';
import { steps } from './steps';
import { telegrams } from './telegrams';
import { tracking } from './tracking';

export const en = {
  account,
  address,
  archive,
  auth,
  common,
  consignments,
  fees,
  home,
  lockers,
  payments,
  postalCodes,
  savedItems,
  servicePoints,
  settings,
  shop,
  steps,
  telegrams,
  tracking,
};
