import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useSite } from './currentSite';
import { downloadCsv, type ExportProgress } from './downloadCsv';
import type { LogFilter } from './history';
import { useServices } from './services';
import { useApi } from './session';

const NO_PROGRESS = { rowCount: 0, fraction: 0 };

interface HistoryExport {
  /** `onShared` runs after the share sheet has closed. */
  start: (filter: LogFilter, onShared: () => void) => void;
  cancel: () => void;
  /** Null unless an export is running. */
  progress: ExportProgress | null;
  error: Error | null;
}

/** "North-Pump_2026-06-01_2026-06-07.csv" */
function createExportFileName(subjectName: string, { from, to }: LogFilter): string {
  const safeName = subjectName.replace(/[^\p{L}\p{N}]+/gu, '-').replace(/^-|-$/g, '');
  return `${safeName || 'history'}_${from}_${to}.csv`;
}

/** Downloads and shares a CSV file named after `subjectName`. Unmounting cancels the download. */
export function useHistoryExport(subjectName: string): HistoryExport {
  const api = useApi();
  const siteId = useSite().id;
  const { fileExporter } = useServices();
  const [progress, setProgress] = useState(NO_PROGRESS);
  const activeController = useRef<AbortController>(null);
  useEffect(() => () => activeController.current?.abort(), []);

  const mutation = useMutation({
    async mutationFn(filter: LogFilter) {
      const { deviceId, from, to, types } = filter;
      const controller = new AbortController();
      activeController.current = controller;
      setProgress(NO_PROGRESS);
      const file = await downloadCsv({
        exporter: fileExporter,
        request: api.describeRequest(
          deviceId ? '/devices/{id}/history.csv' : '/sites/{id}/history.csv',
          {
            path: { id: deviceId ?? siteId },
            query: { from, to, types: types.join(), terminator: 'nul' },
          },
        ),
        fileName: createExportFileName(subjectName, filter),
        controller,
        onProgress: setProgress,
      });
      await file.share();
    },
  });

  return {
    start: (filter, onShared) => mutation.mutate(filter, { onSuccess: onShared }),
    cancel() {
      activeController.current?.abort();
      mutation.reset();
    },
    progress: mutation.isPending ? progress : null,
    error: mutation.error,
  };
}
