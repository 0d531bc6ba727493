import ChoiceRow from '../../components/ChoiceRow';
import BottomSheet from '../../components/layout/BottomSheet';
import ListContent from '../../components/layout/ListContent';
import { useCloseWithResult } from '../../hooks/useRouteResult';

/** Each option is a value with the props of a ChoiceRow. Its result is the chosen value. */
const OptionSheet = ({ route }) => {
  const { title, options, selectedValue } = route.params;
  const closeWithResult = useCloseWithResult();

  return (
    <BottomSheet title={title}>
      <ListContent
        data={options}
        keyExtractor={option => String(option.value)}
        renderItem={({ item: { value, ...rowProps } }) => (
          <ChoiceRow
            {...rowProps}
            isSelected={value === selectedValue}
            onPress={() => closeWithResult(value)}
          />
        )}
      />
    </BottomSheet>
  );
};

export default OptionSheet;
