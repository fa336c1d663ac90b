import { Mutex } from 'async-mutex';

const lock = new Mutex();

/** Runs a job that reads and then writes the phone's store, while no other such job runs. */
export const exclusively = <Result>(job: () => Promise<Result>): Promise<Result> => lock.runExclusive(job);

/** Tells of a change that another browser tab made to a stored key. A phone runs one copy of the app. */
export const onChangeElsewhere =
  (_key: string, _listener: () => void): (() => void) =>
  () =>
    undefined;
