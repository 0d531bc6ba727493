import { exportChecklistPdf } from '../../actions/pdfExport';
import AppText from '../../components/AppText';
import { useActionContext } from '../../hooks/useActionContext';
import PdfSheet from './PdfSheet';

const ChecklistPdfSheet = ({ route }) => {
  const { noticeId } = route.params;
  const context = useActionContext();

  return (
    <PdfSheet
      title="Checklist PDF"
      feature="checklistPdf"
      noticeId={noticeId}
      exportPdf={() => exportChecklistPdf(context, noticeId)}
    >
      <AppText color="textSecondary">
        A printable list of steps from notice to hearing, with your dates, your
        state's basics and what people often bring. It is a template, not legal
        or tax advice.
      </AppText>
    </PdfSheet>
  );
};

export default ChecklistPdfSheet;
