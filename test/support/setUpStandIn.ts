import { startStandIn, type StandIn } from './standIn';

/** Runs a stand-in for the tests of one Jest file. The returned object is usable from `beforeAll` on. */
export function setUpStandIn(): StandIn {
  const standIn = {} as StandIn;
  beforeAll(async () => {
    Object.assign(standIn, await startStandIn());
  });
  beforeEach(() => standIn.reset());
  afterAll(() => standIn.stop());
  return standIn;
}
