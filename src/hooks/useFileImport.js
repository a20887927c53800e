/** Uploads meter files. */
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '@/api/client';
import { applyEvent } from '@/api/events';
import { useServices } from '@/context/ServicesContext';
import { createId } from '@/utils/createId';

import { useApiMutation } from './useApiMutation';

/**
 * @typedef {object} Upload
 * @property {string} id
 * @property {{ name: string, sizeBytes?: number, formDataPart: unknown }} file
 * @property {'queued' | 'uploading' | 'imported' | 'unconfirmed' | 'failed'} status
 *   `unconfirmed` waits for the user to accept a file of another meter.
 * @property {boolean} [confirmMeter] Set once the user has accepted the file's meter.
 * @property {number} [progressRatio]
 * @property {import('@/api/schema').components['schemas']['ImportSummary']} [summary]
 * @property {{ code: string, status?: number, details?: object }} [error]
 */

const UPLOAD_TIMEOUT_MS = 180_000;
// The server's limit. It may close the connection on a larger body, which would read as a network failure.
const MAX_FILE_MEGABYTES = 20;
const FILE_TOO_LARGE_ERROR = { code: 'file_too_large', status: 413, details: { limitMegabytes: MAX_FILE_MEGABYTES } };

const filterByStatus = (uploads, status) => uploads.filter((upload) => upload.status === status);

function applyChanges(uploads, targets, changes) {
  const ids = targets.map(({ id }) => id);
  return uploads.map((upload) => (ids.includes(upload.id) ? { ...upload, ...changes } : upload));
}

/** Sends the file of an `Upload` and returns the fields that describe the outcome. */
async function sendFile({ file, confirmMeter }, onProgress) {
  if (file.sizeBytes > MAX_FILE_MEGABYTES * 2 ** 20) return { status: 'failed', error: FILE_TOO_LARGE_ERROR };
  const formData = new FormData();
  formData.append('file', file.formDataPart);
  try {
    const summary = await api.post('/imports', formData, {
      params: { confirmMeter },
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
    return { status: 'imported', summary };
  } catch (error) {
    return { status: error.code === 'meter_mismatch' ? 'unconfirmed' : 'failed', error };
  }
}

/** Picks meter files and uploads them one after another. A refused file does not stop the others. */
export function useFileImport() {
  const { files } = useServices();
  const queryClient = useQueryClient();
  const [uploads, setUploads] = useState(/** @type {Upload[]} */ ([]));

  function updateUploads(targets, changes) {
    setUploads((current) => applyChanges(current, targets, changes));
  }

  async function sendUploads(batch) {
    updateUploads(batch, { status: 'queued', progressRatio: 0 });
    for (const upload of batch) {
      updateUploads([upload], { status: 'uploading' });
      const onProgress = (progressRatio) => updateUploads([upload], { progressRatio });
      updateUploads([upload], await sendFile(upload, onProgress));
    }
    applyEvent(queryClient, { type: 'readings' });
  }

  const picker = useApiMutation({
    mutationFn: () => files.pickFiles(),
    onSuccess(pickedFiles) {
      if (pickedFiles.length === 0) return;
      const batch = pickedFiles.map((file) => ({ id: createId(), file, status: 'queued' }));
      setUploads((current) => [...batch, ...current]);
      sendUploads(batch);
    },
  });

  const isUploading = filterByStatus(uploads, 'uploading').length > 0;
  const unconfirmedUploads = filterByStatus(uploads, 'unconfirmed');
  // One question covers every file of the same meter.
  const mismatch = unconfirmedUploads[0]?.error.details;
  const mismatchedUploads = unconfirmedUploads.filter(
    ({ error }) => error.details.fileMeterRef === mismatch.fileMeterRef,
  );

  // Uploads resume after the last answer, so that all questions share one modal. iOS does not present a modal while
  // another is being dismissed.
  function resolveMismatch(changes) {
    const updatedUploads = applyChanges(uploads, mismatchedUploads, changes);
    const queuedUploads = filterByStatus(updatedUploads, 'queued');
    const isLastMismatch = mismatchedUploads.length === unconfirmedUploads.length;
    setUploads(updatedUploads);
    if (isLastMismatch && queuedUploads.length > 0) sendUploads(queuedUploads);
  }

  return {
    uploads,
    isBusy: picker.isPending || isUploading,
    pickFiles: picker.mutate,
    retryUpload: (upload) => sendUploads([upload]),
    mismatch: mismatch && !isUploading ? { ...mismatch, fileCount: mismatchedUploads.length } : null,
    confirmMismatch: () => resolveMismatch({ status: 'queued', confirmMeter: true }),
    rejectMismatch: () => resolveMismatch({ status: 'failed' }),
  };
}
