import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../app/services';

interface StoredValue<Value> {
  value: Value;
  setValue: (value: Value) => void;
  isLoaded: boolean;
}

const writeListeners = new Set<(key: string, value: unknown) => void>();

/**
 * State that survives a restart, stored as JSON under `key`. Callers with one key share
 * updates. A key from `getAccountKey` is removed on sign-out.
 */
export function useStoredValue<Value>(key: string, defaultValue: Value): StoredValue<Value> {
  const { storage } = useServices();
  const [entry, setEntry] = useState<{ key: string; value?: Value }>();

  useEffect(() => {
    let isCurrent = true;
    function handleWrite(writtenKey: string, value: unknown): void {
      if (writtenKey === key) setEntry({ key, value: value as Value });
    }
    writeListeners.add(handleWrite);
    void storage
      .getItem(key)
      .then((json) => (json === null ? undefined : (JSON.parse(json) as Value)))
      .catch(() => undefined)
      .then((value) => isCurrent && setEntry({ key, value }));
    return () => {
      isCurrent = false;
      writeListeners.delete(handleWrite);
    };
  }, [storage, key]);

  const setValue = useCallback(
    (value: Value) => {
      writeListeners.forEach((listener) => listener(key, value));
      void storage.setItem(key, JSON.stringify(value));
    },
    [storage, key],
  );

  const isLoaded = entry?.key === key;
  return { value: (isLoaded ? entry.value : undefined) ?? defaultValue, setValue, isLoaded };
}
