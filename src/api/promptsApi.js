import {
  baseApi,
  rewriteQueryData,
  runOnSuccess,
  undoOnFailure,
} from './baseApi';
import { paths } from './paths';

const buildListQuery = builtIn => ({
  query: () => ({ url: paths.prompts, params: { builtIn } }),
  transformResponse: page => page.items,
});

const promptsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getBuiltInPrompts: build.query(buildListQuery(true)),
    getOwnPrompts: build.query(buildListQuery(false)),
    /** Updates the prompt that has `id`, or creates one when `id` is undefined. */
    savePrompt: build.mutation({
      query: ({ id, ...body }) =>
        id
          ? { url: paths.prompt(id), method: 'PATCH', body }
          : { url: paths.prompts, method: 'POST', body },
      onQueryStarted: (fields, { dispatch, queryFulfilled }) =>
        runOnSuccess(queryFulfilled, prompt => dispatch(cachePrompt(prompt))),
    }),
    deletePrompt: build.mutation({
      query: id => ({ url: paths.prompt(id), method: 'DELETE' }),
      onQueryStarted: (id, { dispatch, queryFulfilled }) =>
        undoOnFailure(queryFulfilled, [
          dispatch(
            baseApi.util.updateQueryData('getOwnPrompts', undefined, prompts =>
              prompts.filter(prompt => prompt.id !== id),
            ),
          ),
        ]),
    }),
  }),
});

export const {
  useDeletePromptMutation,
  useGetBuiltInPromptsQuery,
  useGetOwnPromptsQuery,
  useSavePromptMutation,
} = promptsApi;

const cachePrompt = savedPrompt =>
  rewriteQueryData('getOwnPrompts', undefined, prompts => {
    const cachedPrompt = prompts.find(({ id }) => id === savedPrompt.id);
    if (cachedPrompt) {
      Object.assign(cachedPrompt, savedPrompt);
    } else {
      prompts.unshift(savedPrompt);
    }
  });
