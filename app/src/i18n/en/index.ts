import {account} from './account';
import {calendar} from './calendar';
import {common} from './common';
import {crossing} from './crossing';
import {device} from './device';
import {door} from './door';
import {files} from './files';
import {group} from './group';
import {inbox} from './inbox';
import {install} from './install';
import {language} from './language';
import {list} from './list';
import {month} from './month';
import {notSaved} from './notSaved';
import {outside} from './outside';
import {overseer} from './overseer';
import {plan} from './plan';
import {besideField, problem} from './problem';
import {restore} from './restore';
import {room} from './room';
import {rv} from './rv';
import {safety} from './safety';
import {sheet} from './sheet';
import {sync} from './sync';
import {transfer} from './transfer';
import {wayIn} from './wayIn';

/** The catalogue: every word that the app shows. */
export const en = {
  account,
  besideField,
  calendar,
  common,
  crossing,
  device,
  door,
  files,
  group,
  inbox,
  install,
  language,
  list,
  month,
  notSaved,
  outside,
  overseer,
  plan,
  problem,
  restore,
  room,
  rv,
  safety,
  sheet,
  sync,
  transfer,
  wayIn,
} as const;
