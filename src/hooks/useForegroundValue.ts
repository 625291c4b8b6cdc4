import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Returns the result of `getValue`, read again each time the app returns to the foreground. */
export function useForegroundValue<Value>(getValue: () => Value): Value {
  const { appLifecycle } = useServices();
  const [value, setValue] = useState(getValue);

  useEffect(() => appLifecycle.onForeground(() => setValue(getValue())), [appLifecycle, getValue]);

  return value;
}
