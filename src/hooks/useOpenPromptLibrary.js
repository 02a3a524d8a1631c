import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the Prompts tab, filtered to `category` if there is one. */
export function useOpenPromptLibrary(category) {
  const navigation = useNavigation();
  return () =>
    navigation.navigate(
      'Tabs',
      { screen: 'Prompts', params: { category } },
      { pop: true },
    );
}
