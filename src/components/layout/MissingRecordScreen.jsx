import EmptyPlaceholder from '../EmptyPlaceholder';
import BarHeader from './BarHeader';
import ScreenFrame from './ScreenFrame';
import ScrollContent from './ScrollContent';

/** Replaces a screen whose record was deleted from a screen above it, or before a reminder was tapped. */
const MissingRecordScreen = ({ title }) => (
  <ScreenFrame header={<BarHeader isOverlapped title={title} />}>
    <ScrollContent overlapsHeader>
      <EmptyPlaceholder
        icon="trash-can-outline"
        title={`This ${title.toLowerCase()} was deleted`}
        message="Go back to see your other records."
      />
    </ScrollContent>
  </ScreenFrame>
);

export default MissingRecordScreen;
