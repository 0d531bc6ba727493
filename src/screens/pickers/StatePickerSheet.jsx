import { useState } from 'react';
import { useCloseWithResult } from '../../hooks/useRouteResult';
import SearchSheet from './SearchSheet';
import StateList from './StateList';

/** Its result is a state code. */
const StatePickerSheet = ({ route }) => {
  const closeWithResult = useCloseWithResult();
  const [query, setQuery] = useState('');

  return (
    <SearchSheet
      title="Choose a state"
      searchLabel="Search states"
      query={query}
      onQueryChange={setQuery}
    >
      <StateList
        query={query}
        selectedCode={route.params.selectedCode}
        onSelect={closeWithResult}
        onClearQuery={() => setQuery('')}
      />
    </SearchSheet>
  );
};

export default StatePickerSheet;
