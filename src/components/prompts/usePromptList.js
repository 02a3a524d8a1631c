import { useMemo } from 'react';

import {
  useGetBuiltInPromptsQuery,
  useGetOwnPromptsQuery,
} from '../../api/promptsApi';
import { useLanguage } from '../../context/LanguageContext';
import { createPromptSearch } from '../../utils/promptSearch';

/**
 * Lists the user's prompts, or the built-in ones of `category`. The library
 * shows the UI's language, but a search covers both.
 */
export function usePromptList({ isLibrary, category, query }) {
  const { language } = useLanguage();
  const builtInResult = useGetBuiltInPromptsQuery();
  const ownResult = useGetOwnPromptsQuery();
  const { data, error, isFetching, refetch } = isLibrary
    ? builtInResult
    : ownResult;

  const searchPrompts = useMemo(() => createPromptSearch(data ?? []), [data]);
  const matches = useMemo(() => searchPrompts(query), [searchPrompts, query]);

  const isInLibraryFilter = prompt =>
    (!category || prompt.category === category) &&
    (query.trim() !== '' || prompt.language === language);

  return {
    prompts: isLibrary ? matches.filter(isInLibraryFilter) : matches,
    isSourceEmpty: data?.length === 0,
    isLoading: !data && isFetching,
    error: data || isFetching ? undefined : error,
    refetch,
  };
}
