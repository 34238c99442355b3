/** The store's format, and the steps that bring an older one up to it. */
import type {Platform} from '../../types/platform';
import {Failure} from '../failure';
import type {Disk} from './disk';
import {toFormat2} from './toFormat2';

export interface StepTools extends Pick<Platform, 'keychain' | 'newId'> {
  disk: Disk;
}

/** A step that a kill or a full disk cut short is run again from its start, and must then finish its work. */
const STEPS: ((tools: StepTools) => Promise<void>)[] = [toFormat2];

export const FORMAT = STEPS.length + 1;
export const DEVICE_KEY = 'device';

export interface Device {
  format: number;
  /** The step to `format` has begun. The number is raised first, so that an older app keeps out of the store. */
  unfinished?: boolean;
  /** The server that the phone last used. */
  serverUrl?: string;
}

export async function upgrade({unfinished, ...device}: Device, tools: StepTools): Promise<void> {
  if (!(device.format <= FORMAT)) {
    throw new Failure('storage');
  }
  for (let format = device.format + (unfinished ? 0 : 1); format <= FORMAT; format++) {
    await tools.disk.write({[DEVICE_KEY]: {...device, format, unfinished: true}});
    await STEPS[format - 2]!(tools);
    await tools.disk.write({[DEVICE_KEY]: {...device, format}});
  }
}
