import { useEffect, useState } from 'react';
import { measurePhotos } from '../../actions/pdfExport';
import { listNoticePhotos } from '../../database/photos';
import { useActionContext } from '../../hooks/useActionContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

/** Returns the notice's photos with their byteCount, or null until their sizes are read. */
export function useMeasuredPhotos(noticeId) {
  const context = useActionContext();
  const photos = useDatabaseQuery(listNoticePhotos, noticeId);
  const [measuredPhotos, setMeasuredPhotos] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    measurePhotos(context, photos).then(setMeasuredPhotos, setError);
  }, [context, photos]);

  if (error) {
    // The screen's error boundary offers Retry, as it does for a failed query.
    throw error;
  }
  return measuredPhotos;
}
