import { baseApi } from './baseApi';
import { paths } from './paths';

const reportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createReport: build.mutation({
      query: body => ({ url: paths.reports, method: 'POST', body }),
      // A conversation's preview can quote the reported reply.
      invalidatesTags: (report, error, { targetType }) =>
        report && targetType === 'message' ? ['Conversation'] : [],
    }),
  }),
});

export const { useCreateReportMutation } = reportsApi;
