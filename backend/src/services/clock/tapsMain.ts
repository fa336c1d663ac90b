// The thread that stores taps. See tapThread.ts.
import { workerData } from 'piscina';
import { connectStore } from '../../database/connect';
import type { TapThreadData } from './tapThread';
import { tapWriter, type TapWriter } from './tapWriter';

const { database, receiptKey } = workerData as TapThreadData;
const opening = connectStore(database);
const writer = opening.then((store) => tapWriter({ store, receiptKey }));

export const write: TapWriter = async (calls) =>
  // An Error that passes between threads loses the fields that tell a full disk from a bug.
  (await writer)(calls).catch(({ name, stack, code, fatal }: Record<string, unknown>) =>
    Promise.reject({ name, stack, code, fatal }),
  );

export const close = async (): Promise<void> => (await opening).close();
