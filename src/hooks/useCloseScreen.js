import { useNavigation } from '@react-navigation/native';

/** Returns closeScreen(), which a second tap cannot turn into closing the screen below. */
export function useCloseScreen() {
  const navigation = useNavigation();

  return function closeScreen() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
