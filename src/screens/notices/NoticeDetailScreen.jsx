import ActionButton from '../../components/ActionButton';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import TextCard from '../../components/TextCard';
import BarHeader from '../../components/layout/BarHeader';
import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScrollContent from '../../components/layout/ScrollContent';
import { ROUTES } from '../../constants/routes';
import { getNoticeTotals } from '../../database/assetTotals';
import { getNotice } from '../../database/notices';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFeatureGate } from '../../hooks/useFeatureGate';
import FlagSection from '../flags/FlagSection';
import DeleteNoticeRow from './DeleteNoticeRow';
import FigurePair from './FigurePair';
import LinkedAssetSection from './LinkedAssetSection';
import NoticeFactGroup from './NoticeFactGroup';
import NoticeStatusControl from './NoticeStatusControl';
import NoticeToolSection from './NoticeToolSection';

const NoticeDetailScreen = ({ navigation, route }) => {
  const { noticeId } = route.params;
  const notice = useDatabaseQuery(getNotice, noticeId);
  const totals = useDatabaseQuery(getNoticeTotals, noticeId);
  const { openGatedRoute } = useFeatureGate();

  if (!notice) {
    return <MissingRecordScreen title="Notice" />;
  }

  const header = (
    <BarHeader
      isOverlapped
      title={`${notice.taxYear} notice`}
      action={
        <IconButton
          isInverse
          icon="pencil-outline"
          label="Edit notice"
          onPress={() => navigation.navigate(ROUTES.noticeForm, { noticeId })}
        />
      }
    />
  );

  const footer = (
    <>
      <ButtonRow>
        <ActionButton
          isCompact
          variant="tinted"
          icon="flag-plus-outline"
          label="Flag dispute"
          onPress={() => navigation.navigate(ROUTES.flagSheet, { noticeId })}
        />
        <ActionButton
          isCompact
          isPaidFeature
          variant="tinted"
          icon="format-list-checks"
          label="Checklist PDF"
          onPress={() =>
            openGatedRoute('checklistPdf', ROUTES.checklistPdfSheet, {
              noticeId,
            })
          }
        />
      </ButtonRow>
      <ActionButton
        isPaidFeature
        icon="file-export-outline"
        label="Generate evidence PDF"
        onPress={() =>
          openGatedRoute('evidencePdf', ROUTES.evidencePdfSheet, { noticeId })
        }
      />
    </>
  );

  return (
    <ScreenFrame header={header} footer={footer}>
      <ScrollContent overlapsHeader>
        <Card>
          <FigurePair notice={notice} totals={totals} />
          <NoticeStatusControl notice={notice} />
        </Card>
        <NoticeFactGroup notice={notice} />
        <NoticeToolSection notice={notice} />
        <FlagSection filters={{ noticeId }} />
        <LinkedAssetSection
          noticeId={noticeId}
          assetCount={totals.assetCount}
        />
        {notice.notes !== '' && (
          <TextCard
            icon="note-text-outline"
            title="Notes"
            paragraphs={[notice.notes]}
          />
        )}
        <DeleteNoticeRow notice={notice} assetCount={totals.assetCount} />
      </ScrollContent>
    </ScreenFrame>
  );
};

export default NoticeDetailScreen;
