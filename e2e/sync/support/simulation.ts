import { AxiosError } from 'axios';
import type { Mutation } from '../../../src/types/records';
import type { Device } from './device';
import { listPossibleMutations } from './mutations';

export const FAULTS = [
  'droppedRequest',
  'droppedResponse',
  'duplicateRequest',
  // The device sees a timeout, and the server receives the request in a later step.
  'lateRequest',
  // The server handles the request, and the device receives the response in a later step.
  'lateResponse',
  // The response arrives, and the next write to device storage fails.
  'failedWrite',
] as const;

const INJECTED_MESSAGE = 'injected fault';

/** What the server received and answered, in the order in which it did. */
export type ServerLog = { mutation: Mutation; code: string | null }[];

export type Simulation = ReturnType<typeof createSimulation>;

function ignoreInjectedError(error: Error) {
  if (error.message !== INJECTED_MESSAGE) {
    throw error;
  }
}

/**
 * Runs the steps of one device. A step returns only when no request is in flight, so the server
 * handles one request at a time and a seed always gives the same run.
 */
export function createSimulation(device: Device, serverLog: ServerLog) {
  const storage = device.services.keyValueStorage;
  const { setMany } = storage;
  const mutations: Mutation[] = [];
  const lateRequests: (() => Promise<unknown>)[] = [];
  let faults: (string | null)[] = [];
  let currentSync: Promise<void>;
  let releaseResponse: (() => void) | null = null;
  let onResponseHeld = () => {};

  async function sendAndLog(send, config) {
    const response = await send();
    if (config.url === '/sync' && config.method === 'post') {
      const { results } = JSON.parse(response.data);
      JSON.parse(config.data).mutations.forEach((mutation, index) =>
        serverLog.push({ mutation, code: results[index].code }),
      );
    }
    return response;
  }

  device.intercept = async (send, config) => {
    const deliver = () => sendAndLog(send, config);
    const timeout = new AxiosError(INJECTED_MESSAGE, AxiosError.ETIMEDOUT);
    const fault = faults.shift();
    if (fault === 'lateRequest') {
      lateRequests.push(deliver);
    }
    if (fault === 'lateRequest' || fault === 'droppedRequest') {
      throw timeout;
    }
    const response = await deliver();
    switch (fault) {
      case 'droppedResponse':
        throw timeout;
      case 'duplicateRequest':
        return deliver();
      case 'failedWrite':
        storage.setMany = () => Promise.reject(new Error(INJECTED_MESSAGE));
        break;
      case 'lateResponse':
        await new Promise<void>(resolve => {
          releaseResponse = resolve;
          onResponseHeld();
        });
    }
    return response;
  };

  return {
    device,
    /** Every mutation that this device has enqueued, in order. */
    mutations,

    async mutate({ decisionId, choice }) {
      const decision = device.getDecision(decisionId);
      const text = `text ${choice}.${mutations.length}`;
      const inputs = decision ? listPossibleMutations(decision, text) : [];
      if (inputs.length > 0) {
        mutations.push(await device.dispatch(inputs[choice % inputs.length]));
      }
    },

    /** Starts a sync, or resumes the one that awaits a late response. Each request takes a fault. */
    async sync(step) {
      faults = [...step.faults];
      const responseHeld = new Promise<void>(
        resolve => (onResponseHeld = resolve),
      );
      if (releaseResponse) {
        releaseResponse();
        releaseResponse = null;
      } else {
        currentSync = device.sync().catch(ignoreInjectedError);
      }
      await Promise.race([currentSync, responseHeld]);
      faults = [];
      storage.setMany = setMany;
    },

    /** Sends a coaching message, which the server refuses for a deleted or locked decision. */
    async sendMessage({ decisionId }) {
      await device.sendMessage(decisionId).catch(error => {
        if (![404, 409].includes(error.status)) {
          throw error;
        }
      });
    },

    /** Delivers the late requests, the newest first. */
    async deliverLateRequests() {
      while (lateRequests.length > 0) {
        await lateRequests.pop()();
      }
    },

    /** A late response is lost with the process. */
    async restart() {
      releaseResponse = null;
      await device.restart();
    },
  };
}
