import { setImmediate } from "node:timers/promises";

import type { RuntimeServices } from "../../src/core/user-runtime";

/**
 * Holds back the storage, file and network calls of one app process, so that a
 * history chooses their order. Dropping the scheduler kills the process.
 */
interface OperationScheduler {
  readonly services: RuntimeServices;
  /** Runs one waiting call, selected by `choice`. Resolves false when none is waiting. */
  runOperation(choice: number): Promise<boolean>;
}

export function createOperationScheduler(
  services: RuntimeServices,
  /** Called before each durable write. Returning false drops the write. */
  allowWrite: () => boolean,
): OperationScheduler {
  const {
    apiTransport,
    keyValueStorage,
    tokenStorage,
    fileStorage,
    imageResizer,
  } = services;
  const waitingOperations: (() => Promise<void>)[] = [];

  function deferCalls<Parameters extends unknown[], Result>(
    call: (...parameters: Parameters) => Promise<Result>,
    allowCall = (): boolean => true,
  ): (...parameters: Parameters) => Promise<Result> {
    return (...parameters) =>
      new Promise((resolve, reject) => {
        waitingOperations.push(async () => {
          if (allowCall()) await call(...parameters).then(resolve, reject);
        });
      });
  }

  function deferWrites<Parameters extends unknown[], Result>(
    write: (...parameters: Parameters) => Promise<Result>,
  ): (...parameters: Parameters) => Promise<Result> {
    return deferCalls(write, allowWrite);
  }

  const sendRequest = deferCalls(apiTransport.httpAdapter);
  const receiveResponse = deferCalls(() => Promise.resolve());

  return {
    services: {
      ...services,
      apiTransport: {
        ...apiTransport,
        httpAdapter: (config) => sendRequest(config).finally(receiveResponse),
      },
      keyValueStorage: {
        getMany: deferCalls(keyValueStorage.getMany),
        getAllKeys: deferCalls(keyValueStorage.getAllKeys),
        setMany: deferWrites(keyValueStorage.setMany),
        removeMany: deferWrites(keyValueStorage.removeMany),
      },
      tokenStorage: {
        ...tokenStorage,
        writeToken: deferWrites(tokenStorage.writeToken),
        clearToken: deferWrites(tokenStorage.clearToken),
      },
      fileStorage: {
        ...fileStorage,
        listFileNames: deferCalls(fileStorage.listFileNames),
        deletePath: deferWrites(fileStorage.deletePath),
        downloadFile: deferWrites(fileStorage.downloadFile),
      },
      imageResizer: { resizeImage: deferWrites(imageResizer.resizeImage) },
    },
    async runOperation(choice) {
      // Lets the app reach its next call.
      await setImmediate();
      const [operation] = waitingOperations.splice(
        choice % waitingOperations.length,
        1,
      );
      if (operation === undefined) return false;
      await operation();
      await setImmediate();
      return true;
    },
  };
}
