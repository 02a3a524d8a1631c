import { baseApi } from './baseApi';
import { paths } from './paths';

/** @typedef {import('./schema').components['schemas']['Voice']} Voice */

const voicesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** `language` selects the names and previews of the stock voices. */
    getVoices: build.query({
      query: language => ({ url: paths.voices, params: { language } }),
      transformResponse: page => page.items,
      providesTags: ['Voice'],
    }),
    cloneVoice: build.mutation({
      query: ({ idempotencyKey, onUploadProgress, ...form }) => ({
        url: paths.voices,
        method: 'POST',
        form,
        idempotencyKey,
        feature: 'cloning',
        onUploadProgress,
      }),
      invalidatesTags: ['Voice', 'Account', 'Ledger'],
    }),
    renameVoice: build.mutation({
      query: ({ id, name }) => ({
        url: paths.voice(id),
        method: 'PATCH',
        body: { name },
      }),
      invalidatesTags: ['Voice'],
    }),
    deleteVoice: build.mutation({
      query: id => ({ url: paths.voice(id), method: 'DELETE' }),
      invalidatesTags: ['Voice', 'Account'],
    }),
    transcribeRecording: build.mutation({
      query: file => ({
        url: paths.transcriptions,
        method: 'POST',
        form: { file },
      }),
    }),
  }),
});

export const {
  useCloneVoiceMutation,
  useDeleteVoiceMutation,
  useGetVoicesQuery,
  useRenameVoiceMutation,
  useTranscribeRecordingMutation,
} = voicesApi;
