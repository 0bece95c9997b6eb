import type { z } from 'zod';

import type { faultSchema } from './controlSchemas';

type RegisteredFault = z.output<typeof faultSchema>;

export type FaultRegistry = ReturnType<typeof createFaultRegistry>;

export function createFaultRegistry() {
  let faults: RegisteredFault[] = [];
  const blockedRequests: (() => void)[] = [];

  return {
    add: (fault: RegisteredFault) => {
      faults.push(fault);
    },

    getModes: () => faults.map(({ mode }) => mode),

    clear: () => {
      faults = [];
      blockedRequests.splice(0).forEach((resume) => resume());
    },

    /** Returns the first fault that matches the request, and counts the request against it. */
    consume: (method: string, url: string) => {
      const fault = faults.find(
        (candidate) =>
          candidate.count !== 0 &&
          (candidate.method ?? method) === method &&
          new RegExp(candidate.path).test(url),
      );
      if (fault?.count) fault.count -= 1;
      return fault;
    },

    waitUntilCleared: () => new Promise<void>((resume) => blockedRequests.push(resume)),
  };
}
