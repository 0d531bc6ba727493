import RowContent from '../../components/RowContent';

const NoFlagsRow = () => (
  <RowContent
    icon="flag-outline"
    tone="neutral"
    title="Nothing flagged yet"
    subtitle="Tap Flag dispute to note what you contest."
  />
);

export default NoFlagsRow;
