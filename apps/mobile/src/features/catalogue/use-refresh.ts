import { useFocusEffect } from 'expo-router';
import { reaction } from 'mobx';
import { useCallback } from 'react';
import { useEngine } from '@/shell';

/** Refreshes whenever the screen comes into view, and when the connection returns while it is. */
export function useRefresh(source: { refresh(): Promise<void> } | null): void {
  const { device } = useEngine();
  useFocusEffect(
    useCallback(() => {
      void source?.refresh();
      return reaction(
        () => device.offline,
        (offline) => void (offline || source?.refresh()),
      );
    }, [source, device]),
  );
}
