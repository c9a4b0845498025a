import { useEffect, useState, type ReactElement, type ReactNode } from "react";

import { createAppRuntime } from "./app-runtime";
import { RuntimeContext } from "./runtime-context";
import type { Services } from "./services/services";
import { ServicesContext } from "./services/services-context";

interface RuntimeProviderProps {
  /** Must stay the same for as long as the provider is mounted. */
  readonly services: Services;
  readonly children: ReactNode;
}

export function RuntimeProvider({
  services,
  children,
}: RuntimeProviderProps): ReactElement {
  const [runtime] = useState(() => createAppRuntime(services));

  useEffect(() => {
    void runtime.start();
    return runtime.stop;
  }, [runtime]);

  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>{children}</RuntimeContext>
    </ServicesContext>
  );
}
