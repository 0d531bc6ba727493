import { useState } from 'react';
import { View } from 'react-native';
import { exportEvidencePdf } from '../../actions/pdfExport';
import LinkRow from '../../components/LinkRow';
import SwitchRow from '../../components/SwitchRow';
import { ROUTES } from '../../constants/routes';
import {
  MAX_PDF_PHOTO_BYTES,
  formatMegabytes,
  sumPhotoBytes,
} from '../../domain/photos';
import { formatCount, joinDetails } from '../../domain/text';
import { useActionContext } from '../../hooks/useActionContext';
import { useOpenForResult } from '../../hooks/useRouteResult';
import MissingDataBanner from './MissingDataBanner';
import PdfSheet from './PdfSheet';
import { useMeasuredPhotos } from './useMeasuredPhotos';

const EvidencePdfSheet = ({ route }) => {
  const { noticeId } = route.params;
  const context = useActionContext();
  const openForResult = useOpenForResult();
  const measuredPhotos = useMeasuredPhotos(noticeId);
  const [includePhotos, setIncludePhotos] = useState(true);
  const [includeNotes, setIncludeNotes] = useState(false);
  const [chosenPhotos, setChosenPhotos] = useState(null);

  const allPhotos = measuredPhotos ?? [];
  const candidatePhotos = chosenPhotos ?? allPhotos;
  const photos = includePhotos ? candidatePhotos : [];
  const needsChoice =
    includePhotos && sumPhotoBytes(allPhotos) > MAX_PDF_PHOTO_BYTES;

  const handleChoosePhotos = async () => {
    const result = await openForResult(ROUTES.photoChoiceSheet, {
      photos: allPhotos,
      chosenIds: chosenPhotos?.map(photo => photo.id),
    });
    if (result) {
      setChosenPhotos(result);
    }
  };

  return (
    <PdfSheet
      title="Evidence PDF"
      feature="evidencePdf"
      noticeId={noticeId}
      isReady={
        measuredPhotos !== null && sumPhotoBytes(photos) <= MAX_PDF_PHOTO_BYTES
      }
      exportPdf={() =>
        exportEvidencePdf(context, noticeId, { photos, includeNotes })
      }
    >
      <View>
        {allPhotos.length > 0 && (
          <SwitchRow
            icon="camera-outline"
            title="Include photos"
            subtitle={joinDetails(
              formatCount(candidatePhotos.length, 'photo'),
              formatMegabytes(sumPhotoBytes(candidatePhotos)),
            )}
            isOn={includePhotos}
            onChange={setIncludePhotos}
          />
        )}
        {needsChoice && (
          <LinkRow
            icon="image-multiple-outline"
            tone={chosenPhotos ? 'primary' : 'warning'}
            title="Choose photos"
            subtitle={`One PDF holds up to ${formatMegabytes(MAX_PDF_PHOTO_BYTES)} of photos`}
            value={
              chosenPhotos && `${chosenPhotos.length} of ${allPhotos.length}`
            }
            onPress={handleChoosePhotos}
          />
        )}
        <SwitchRow
          icon="note-text-outline"
          title="Include notes"
          subtitle="The assessor usually gets a copy too"
          isOn={includeNotes}
          onChange={setIncludeNotes}
        />
      </View>
      <MissingDataBanner noticeId={noticeId} photos={photos} />
    </PdfSheet>
  );
};

export default EvidencePdfSheet;
