import { useState } from 'react';
import { Keyboard } from 'react-native';
import SearchField from '../../components/SearchField';
import ScreenFrame from '../../components/layout/ScreenFrame';
import TitleHeader from '../../components/layout/TitleHeader';
import { ROUTES } from '../../constants/routes';
import StateList from '../pickers/StateList';

const OnboardingStateScreen = ({ navigation }) => {
  const [query, setQuery] = useState('');
  const [selectedCode, setSelectedCode] = useState(null);

  const handleSelect = stateCode => {
    Keyboard.dismiss();
    setSelectedCode(stateCode);
    navigation.navigate(ROUTES.onboardingReminders, { stateCode });
  };

  const header = (
    <TitleHeader
      hasBackButton
      title="Choose your state"
      subtitle="Where your property is assessed"
    >
      <SearchField label="Search states" value={query} onChange={setQuery} />
    </TitleHeader>
  );

  return (
    <ScreenFrame header={header}>
      <StateList
        query={query}
        selectedCode={selectedCode}
        onSelect={handleSelect}
        onClearQuery={() => setQuery('')}
      />
    </ScreenFrame>
  );
};

export default OnboardingStateScreen;
