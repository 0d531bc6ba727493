import Icon from './Icon';

const SelectionMark = ({ isSelected }) =>
  isSelected ? (
    <Icon name="check-circle" size={24} color="primaryText" />
  ) : (
    <Icon name="circle-outline" size={24} color="controlBorder" />
  );

export default SelectionMark;
